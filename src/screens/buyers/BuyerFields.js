import {FieldPair} from '../../components/FieldPair/FieldPair';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {strings} from '../../constants/strings';

/** The label of the customer number needs more than half of a row. */
const PAIR_LAYOUT = {minRowWidth: 375, widthRatio: 4 / 3};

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

export function BuyerFields({form}) {
  return (
    <>
      <BuyerField form={form} name="name" nextName="contactName" />
      <FieldPair {...PAIR_LAYOUT}>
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
      <FieldPair {...PAIR_LAYOUT}>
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
