import {Type} from 'typebox';

// PostgreSQL cannot store NUL or a lone surrogate.
const STORABLE_TEXT_PATTERN = '^[^\\u0000\\p{Cs}]*$';
const NON_BLANK_TEXT_PATTERN = '^(?=\\s*\\S)[^\\u0000\\p{Cs}]*$';

/** The validation message for each pattern that a user's text can fail. */
export const PATTERN_MESSAGES = {
  [STORABLE_TEXT_PATTERN]: 'must not contain NUL or a lone surrogate',
  [NON_BLANK_TEXT_PATTERN]:
    'must not be blank or contain NUL or a lone surrogate',
};

export function Text(maxLength) {
  return Type.String({maxLength, pattern: STORABLE_TEXT_PATTERN});
}

export function NonBlankText(maxLength) {
  return Type.String({maxLength, pattern: NON_BLANK_TEXT_PATTERN});
}

/** Allows null beside a schema that has a single `type` and no `enum`. */
export function Nullable(schema) {
  return Type.Unsafe({...schema, type: [schema.type, 'null']});
}

export function StringEnum(values, options) {
  return Type.Unsafe({type: 'string', enum: values, ...options});
}

/** An object that rejects unknown properties. Every request body is one. */
export function StrictObject(properties, options) {
  return Type.Object(properties, {additionalProperties: false, ...options});
}

/** The body of a PATCH: one or more of `properties`. */
export function PatchBody(properties) {
  const optionalEntries = Object.entries(properties).map(([name, schema]) => [
    name,
    Type.Optional(schema),
  ]);
  return StrictObject(Object.fromEntries(optionalEntries), {minProperties: 1});
}

// Lowercase only, so that ids compare as strings the way they do in PostgreSQL.
export const Uuid = Type.String({
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
});
// PostgreSQL has no year 0.
export const CalendarDate = Type.String({format: 'date', pattern: '^[1-9]'});
export const DateTime = Type.String({format: 'date-time'});
export const Latitude = Type.Number({minimum: -90, maximum: 90});
export const Longitude = Type.Number({minimum: -180, maximum: 180});

export const IdParams = Type.Object({id: Uuid});
export const NoContent = Type.Null({description: 'No content'});

export const ErrorResponse = Type.Object(
  {
    code: Type.String(),
    message: Type.String(),
    details: Type.Object({}, {additionalProperties: true}),
  },
  {$id: 'Error'},
);
