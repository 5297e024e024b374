import * as z from 'zod';

import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {strings} from '../../../constants/strings';
import {createTextSchema} from '../../../utils/textSchemas';

const {noteRequired, reasonRequired} = strings.routes.failure;

export const FAILURE_REASONS = ['closed', 'refused', 'no_access', 'other'];

export const failureSchema = z
  .object({
    failureReason: z.enum(FAILURE_REASONS, reasonRequired),
    failureNote: createTextSchema(FIELD_LIMITS.notesLength).transform(
      note => note || null,
    ),
  })
  .refine(
    ({failureReason, failureNote}) => failureReason !== 'other' || failureNote,
    {path: ['failureNote'], error: noteRequired},
  );
