import {CheckboxField} from '../../../components/CheckboxField/CheckboxField';
import {ListRow} from '../../../components/ListRow/ListRow';
import {joinFacts} from '../../../utils/joinFacts';
import {QuantityLabel} from '../QuantityLabel';

/** A product's summed quantity. With `onChange` the row is a checkbox. */
export function ProductRow({product, hasDivider, onChange}) {
  const color =
    onChange && product.isLoaded === true ? 'onSurfaceVariant' : 'onSurface';
  const rowProps = {
    leading: <QuantityLabel quantity={product.quantity} color={color} />,
    title: product.productName,
    titleVariant: 'bodyLarge',
    titleColor: color,
    titleLines: 2,
    support: joinFacts(product.productCode, product.unit),
    hasDivider,
  };

  return onChange ? (
    <CheckboxField
      {...rowProps}
      tone="success"
      boxPosition="trailing"
      isChecked={product.isLoaded}
      onChange={onChange}
    />
  ) : (
    <ListRow {...rowProps} accessible />
  );
}
