import {View} from 'react-native';

import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {RowDivider} from '../../components/RowDivider/RowDivider';
import {StatusChip} from '../../components/StatusChip/StatusChip';
import {strings} from '../../constants/strings';
import {formatAddress} from '../../utils/formatAddress';

/**
 * The buyer and the notes of a stored order.
 *
 * @param {object} props
 * @param {() => void} [props.onOpenBuyer] Makes the buyer's row a link.
 */
export function OrderBuyerCard({order: {buyer, notes}, onOpenBuyer}) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name={buyer.name} colorKey={buyer.id} />}
        title={buyer.name}
        titleLines={2}
        support={formatAddress(buyer)}
        trailing={
          buyer.isDeleted && (
            <StatusChip
              icon="trash-can-outline"
              label={strings.orders.view.buyerDeleted}
            />
          )
        }
        hasChevron={Boolean(onOpenBuyer)}
        onPress={onOpenBuyer}
        isSpacious
      />
      {Boolean(notes) && (
        <View>
          <RowDivider />
          <ListRow
            icon="note-text-outline"
            title={notes}
            titleVariant="bodyMedium"
            titleColor="onSurfaceBody"
            titleLines={0}
          />
        </View>
      )}
    </ListCard>
  );
}
