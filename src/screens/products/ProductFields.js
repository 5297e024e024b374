import {observer} from 'mobx-react-lite';
import {useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {FieldPair} from '../../components/FieldPair/FieldPair';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ListCard} from '../../components/ListCard/ListCard';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {getCurrencySymbol} from '../../utils/formatCents';

const text = strings.products.form;

export const ProductFields = observer(function ProductFields({
  form,
  hasOrderLines,
}) {
  const {currencyCode} = useSession().settings;
  const {errors} = useFormState({control: form.control});
  const isCodeInUse = errors.productCode?.message === text.productCodeInUse;

  return (
    <ListCard isPadded style={styles.card}>
      <FormTextField
        form={form}
        name="productCode"
        nextName="name"
        label={text.productCode}
        hint={isCodeInUse ? text.productCodeInUseHint : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="name"
        nextName="unit"
        label={text.name}
      />
      <FieldPair>
        <FormTextField
          form={form}
          name="unit"
          nextName="priceCents"
          label={text.unit}
          placeholder={text.unitPlaceholder}
        />
        <FormTextField
          form={form}
          name="priceCents"
          label={text.price}
          prefix={getCurrencySymbol(currencyCode)}
          placeholder={text.pricePlaceholder}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </FieldPair>
      {hasOrderLines && (
        <IconLabel icon="information-outline" label={text.priceNote} />
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
});
