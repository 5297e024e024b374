import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {FormTextField} from '../../components/FormTextField/FormTextField';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';

/** Below this width per unit of font scale, a paired field's label would wrap. */
const MIN_TWO_COLUMN_WIDTH = 375;

function BuyerField({name, ...fieldProps}) {
  return (
    <FormTextField
      name={name}
      label={strings.buyers.form[name]}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

function FieldPair({children: [firstField, secondField]}) {
  const {width, fontScale} = useWindowDimensions();
  const isRow = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={isRow ? styles.row : styles.column}>
      <View style={isRow && styles.firstCell}>{firstField}</View>
      <View style={isRow && styles.secondCell}>{secondField}</View>
    </View>
  );
}

export function BuyerFields({form}) {
  return (
    <>
      <BuyerField form={form} name="name" nextName="contactName" />
      <FieldPair>
        <BuyerField
          form={form}
          name="contactName"
          nextName="phone"
          isOptional
        />
        <BuyerField
          form={form}
          name="phone"
          nextName="address"
          isOptional
          keyboardType="phone-pad"
        />
      </FieldPair>
      <BuyerField form={form} name="address" nextName="city" />
      <FieldPair>
        <BuyerField form={form} name="city" nextName="buyerCode" />
        <BuyerField
          form={form}
          name="buyerCode"
          nextName="notes"
          isOptional
          autoCapitalize="characters"
        />
      </FieldPair>
      <BuyerField
        form={form}
        name="notes"
        isOptional
        multiline
        autoCapitalize="sentences"
        autoCorrect
        placeholder={strings.buyers.form.notesPlaceholder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {gap: spacing.md},
  firstCell: {flex: 3},
  secondCell: {flex: 4},
});
