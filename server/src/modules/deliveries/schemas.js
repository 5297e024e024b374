import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {
  Nullable,
  StrictObject,
  StringEnum,
  Text,
  Uuid,
} from '../../http/schema-types.js';
import {FAILURE_REASONS} from '../routes/schemas.js';

export const StopParams = Type.Object({id: Uuid, stopId: Uuid});

const orderIds = Type.Array(Uuid, {
  description: "The stop's orderIds, as they were shown to the user",
});

export const StopAction = StrictObject({orderIds});

export const StopFailure = StrictObject({
  orderIds,
  failureReason: StringEnum(FAILURE_REASONS),
  failureNote: Type.Optional(Nullable(Text(FIELD_LIMITS.notesLength))),
});
