import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../utils/textSchemas';

const {form} = strings.buyers;

export const buyerSchema = z.object({
  name: createRequiredTextSchema(FIELD_LIMITS.nameLength, form.nameRequired),
  contactName: createTextSchema(FIELD_LIMITS.nameLength),
  phone: createTextSchema(FIELD_LIMITS.phoneLength),
  address: createRequiredTextSchema(
    FIELD_LIMITS.addressLength,
    form.addressRequired,
  ),
  city: createRequiredTextSchema(FIELD_LIMITS.cityLength, form.cityRequired),
  buyerCode: createTextSchema(FIELD_LIMITS.codeLength),
  notes: createTextSchema(FIELD_LIMITS.notesLength),
});

/** Returns the form's text for `buyer`, or empty fields without one. */
export function toFormValues(buyer) {
  return Object.fromEntries(
    Object.keys(buyerSchema.shape).map(name => [name, buyer?.[name] ?? '']),
  );
}
