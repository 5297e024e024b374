import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/ListRow/ListRow';
import {QuantityStepper} from '../../../components/QuantityStepper/QuantityStepper';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateLineCents} from '../../../utils/orderTotals';
import {setFormQuantity} from './formValues';

/**
 * A product with its quantity in `form`. The props are primitives or stable, so a
 * change renders only its own row. The other props are those of a form line.
 *
 * @param {object} props
 * @param {boolean} [props.isInPicker] Highlights the stepper and omits the line's amount.
 */
export const QuantityRow = observer(function QuantityRow({
  form,
  hasDivider,
  isInPicker = false,
  ...line
}) {
  const {formatCents} = useFormatters();
  return (
    <ListRow
      hasDivider={hasDivider}
      title={line.productName}
      titleLines={2}
      support={strings.orders.form.productDetails(
        line.productCode,
        formatCents(line.unitPriceCents),
        line.unit,
      )}
      supportLines={0}
      trailing={
        <View style={styles.stepper}>
          <QuantityStepper
            name={line.productName}
            value={line.quantity}
            max={FIELD_LIMITS.quantity}
            tone={isInPicker ? 'primary' : 'neutral'}
            onChange={quantity => setFormQuantity(form, line, quantity)}
          />
        </View>
      }>
      {!isInPicker && (
        <ThemedText variant="titleNumeric" style={styles.amount}>
          {formatCents(calculateLineCents(line))}
        </ThemedText>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  stepper: {marginVertical: spacing.sm, marginRight: -spacing.sm},
  amount: {marginVertical: spacing.xs},
});
