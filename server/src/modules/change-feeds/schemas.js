import {Type} from 'typebox';
import {Uuid} from '../../http/schema-types.js';

const MAX_PAGE_SIZE = 2000;

export const ChangeFeedQuery = Type.Object({
  cursor: Type.Optional(
    Type.String({
      pattern: '^\\d{1,15}$',
      default: '0',
      description: 'A nextCursor of this feed. Omit it to read every record.',
    }),
  ),
  limit: Type.Optional(
    Type.Integer({minimum: 1, maximum: MAX_PAGE_SIZE, default: MAX_PAGE_SIZE}),
  ),
});

const Tombstone = Type.Object({id: Uuid, isDeleted: Type.Literal(true)});

export function ChangeFeedPage(recordSchema) {
  return Type.Object({
    items: Type.Array(Type.Union([Tombstone, recordSchema])),
    nextCursor: Type.String(),
    hasMore: Type.Boolean(),
  });
}
