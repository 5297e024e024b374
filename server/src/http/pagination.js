import {Type} from 'typebox';
import {createValidationError} from '../errors.js';
import {FIELD_LIMITS} from '../field-limits.js';
import {Nullable, Text} from './schema-types.js';

// A cursor holds a normalized name, in which one character can become 33 bytes.
const MAX_CURSOR_LENGTH = 6000;

/** The query parameters of a paged list, plus its own `filters`. */
export function ListQuery(filters = {}) {
  return Type.Object({
    q: Type.Optional(Text(FIELD_LIMITS.searchLength)),
    cursor: Type.Optional(Text(MAX_CURSOR_LENGTH)),
    limit: Type.Optional(Type.Integer({minimum: 1, maximum: 200, default: 50})),
    ...filters,
  });
}

export function Page(itemSchema) {
  return Type.Object({
    items: Type.Array(itemSchema),
    nextCursor: Nullable(Type.String()),
  });
}

/** The response of a list that is not paged. `recordSchema` has a `$id`. */
export function ItemList(recordSchema) {
  return Type.Object({items: Type.Array(Type.Ref(recordSchema.$id))});
}

const KEY_SEPARATOR = '\0';

/** Returns the `keyCount` sort keys in `cursor` as strings, or null without one. */
export function decodeCursor(cursor, keyCount) {
  if (!cursor) {
    return null;
  }
  const keys = Buffer.from(cursor, 'base64url').toString().split(KEY_SEPARATOR);
  if (keys.length !== keyCount) {
    throw createValidationError({cursor: 'must be a nextCursor of this list'});
  }
  return keys;
}

function encodeCursor(keys) {
  return Buffer.from(keys.join(KEY_SEPARATOR)).toString('base64url');
}

/** Builds a page from up to `limit + 1` rows; the extra row signals a next page. */
export function buildPage(rows, limit, getSortKeys) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? encodeCursor(getSortKeys(items.at(-1))) : null;
  return {items, nextCursor};
}
