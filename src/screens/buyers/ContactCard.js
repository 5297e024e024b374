import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {strings} from '../../constants/strings';

function listRows({contactName, phone, buyerCode, notes}) {
  return [
    contactName && {
      icon: 'account-outline',
      title: contactName,
      support: phone,
    },
    !contactName && phone && {icon: 'phone-outline', title: phone},
    buyerCode && {
      icon: 'pound',
      title: buyerCode,
      support: strings.buyers.form.buyerCode,
    },
    notes && {
      icon: 'note-text-outline',
      title: notes,
      titleVariant: 'bodyMedium',
      titleColor: 'onSurfaceBody',
    },
  ].filter(Boolean);
}

/** The optional fields of `buyer` that are filled in. */
export function ContactCard({buyer}) {
  const rows = listRows(buyer);
  return (
    rows.length > 0 && (
      <ListCard>
        {rows.map((row, index) => (
          <ListRow
            key={row.icon}
            titleLines={0}
            hasDivider={index > 0}
            {...row}
          />
        ))}
      </ListCard>
    )
  );
}
