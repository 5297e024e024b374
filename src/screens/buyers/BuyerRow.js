import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {CardSegment} from '../../components/CardSegment/CardSegment';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListRow} from '../../components/ListRow/ListRow';
import {StatusChip} from '../../components/StatusChip/StatusChip';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';

const {badges} = strings.buyers;

const BADGES = {
  located: {
    label: badges.located,
    tone: 'success',
    icon: 'map-marker-check',
    isFilled: false,
  },
  missing: {label: badges.missing, tone: 'warning', icon: 'map-marker-off'},
  pending: {
    label: badges.pending,
    tone: 'primary',
    icon: 'cloud-upload-outline',
  },
};

function getBadge(buyer, captures) {
  if (captures.findPendingLocation(buyer.id)) {
    return BADGES.pending;
  }
  return buyer.lat === null ? BADGES.missing : BADGES.located;
}

export const BuyerRow = observer(function BuyerRow({buyer, isFirst, isLast}) {
  const navigation = useNavigation();
  const badge = getBadge(buyer, useSession().captures);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={`${buyer.name}, ${buyer.city}, ${badge.label}`}
        isSpacious
        hasDivider={!isFirst}
        leading={<IconTile name={buyer.name} colorKey={buyer.id} />}
        title={buyer.name}
        support={buyer.city}
        supportLines={1}
        isTrailingStackable
        trailing={<StatusChip {...badge} />}
        onPress={() =>
          navigation.navigate(SCREENS.buyerView, {buyerId: buyer.id})
        }
      />
    </CardSegment>
  );
});
