import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {parsePriceCents} from '../../utils/parsePriceCents';
import {createRequiredTextSchema} from '../../utils/textSchemas';

const {form, priceErrors} = strings.products;

const priceSchema = z.string().transform((text, context) => {
  const {cents, error} = parsePriceCents(text);
  if (error) {
    context.addIssue({code: 'custom', message: priceErrors[error]});
    return z.NEVER;
  }
  return cents;
});

/** `priceCents` is typed text on input and an integer on output. */
export const productSchema = z.object({
  productCode: createRequiredTextSchema(
    FIELD_LIMITS.codeLength,
    form.productCodeRequired,
  ),
  name: createRequiredTextSchema(FIELD_LIMITS.nameLength, form.nameRequired),
  unit: createRequiredTextSchema(FIELD_LIMITS.unitLength, form.unitRequired),
  priceCents: priceSchema,
});

export function toFormValues(product) {
  if (!product) {
    return {productCode: '', name: '', unit: '', priceCents: ''};
  }
  const {productCode, name, unit, priceCents} = product;
  return {productCode, name, unit, priceCents: (priceCents / 100).toFixed(2)};
}
