import {useState} from 'react';

import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {strings} from '../../../constants/strings';
import {joinFacts} from '../../../utils/joinFacts';
import {ProductRow} from './ProductRow';

const {itemCount, loading: text} = strings.routes;

/** A row that opens each product's total over all stops, for picking stock. */
export function VehicleTotals({vehicle: {products, quantity}}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const summary = joinFacts(
    text.productCount(products.length),
    itemCount(quantity),
  );

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="truck-outline" />}
          title={text.vehicle}
          support={summary}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={text.vehicle}
        subtitle={summary}>
        <ListCard>
          {products.map((product, index) => (
            <ProductRow
              key={product.id}
              product={product}
              hasDivider={index > 0}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
