import {observer} from 'mobx-react-lite';
import {View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {StatusChip} from '../../../components/StatusChip/StatusChip';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatAddress} from '../../../utils/formatAddress';
import {formatCoordinates} from '../../../utils/formatCoordinates';
import {joinFacts} from '../../../utils/joinFacts';

const {preview} = strings.spreadsheets;

const OUTCOME_CHIPS = {
  created: {tone: 'success', icon: 'plus'},
  updated: {tone: 'primary', icon: 'pencil'},
  unchanged: {tone: 'neutral', icon: 'equal'},
};

function describeBuyer(buyer) {
  const {buyerCode, contactName, phone, notes, lat} = buyer;
  const contact = joinFacts(buyerCode, contactName, phone);
  return {
    support: [formatAddress(buyer), contact, notes].filter(Boolean).join('\n'),
    children: lat !== null && (
      <IconLabel
        icon="map-marker"
        iconColor="success"
        label={formatCoordinates(buyer)}
      />
    ),
  };
}

function describeProduct({productCode, priceCents, unit}, formatCents) {
  return {support: `${productCode} · ${formatCents(priceCents)} / ${unit}`};
}

const DESCRIBERS = {buyers: describeBuyer, products: describeProduct};

export const PreviewRowList = observer(function PreviewRowList({
  resource,
  rows,
}) {
  const {formatCents} = useFormatters();
  return (
    <View>
      <SectionHeading title={preview.firstRows} detail={preview.asSaved} />
      <ListCard>
        {rows.map((row, index) => (
          <ListRow
            key={row.rowNumber}
            accessible
            title={row.name}
            supportLines={5}
            hasDivider={index > 0}
            isTrailingStackable
            trailing={
              <StatusChip
                label={preview.outcomes[row.outcome]}
                {...OUTCOME_CHIPS[row.outcome]}
              />
            }
            {...DESCRIBERS[resource](row, formatCents)}
          />
        ))}
      </ListCard>
    </View>
  );
});
