import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FieldMessages} from '../../../components/FieldMessages/FieldMessages';
import {ListCard} from '../../../components/ListCard/ListCard';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {ORDER_STEPS} from './orderSteps';
import {QuantityRow} from './QuantityRow';

const text = strings.orders;

export function LinesField({form}) {
  const navigation = useNavigation();
  const {
    field: {value: lines},
    fieldState: {error},
  } = useController({control: form.control, name: 'lines'});
  const hasLines = lines.length > 0;

  return (
    <View>
      <SectionHeading
        title={text.items}
        detail={hasLines ? text.productCount(lines.length) : undefined}
        style={styles.heading}
      />
      <View style={styles.field}>
        <ListCard>
          {lines.map((line, index) => (
            <QuantityRow
              key={line.productId}
              form={form}
              hasDivider={index > 0}
              {...line}
            />
          ))}
          <View>
            {hasLines && <RowDivider />}
            <ThemedButton
              variant="text"
              icon="plus"
              label={text.form.addProduct}
              onPress={() => navigation.navigate(ORDER_STEPS.productPicker)}
              style={!hasLines && styles.firstAddButton}
            />
          </View>
        </ListCard>
        <FieldMessages error={error?.message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs},
  field: {gap: 6},
  firstAddButton: {minHeight: 68},
});
