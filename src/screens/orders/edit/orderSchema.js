import * as z from 'zod';

import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {strings} from '../../../constants/strings';
import {createTextSchema} from '../../../utils/textSchemas';

const {form} = strings.orders;

/** The controls keep the quantities and the line count within their limits. */
export const orderSchema = z.object({
  buyer: z.custom(buyer => buyer !== null, form.buyerRequired),
  lines: z.array(z.any()).min(1, form.linesRequired),
  notes: createTextSchema(FIELD_LIMITS.notesLength),
});
