import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {ListQuery, Page} from '../../http/pagination.js';
import {
  DateTime,
  NonBlankText,
  PatchBody,
  StrictObject,
  StringEnum,
  Uuid,
} from '../../http/schema-types.js';

export const NewProduct = StrictObject({
  productCode: NonBlankText(FIELD_LIMITS.codeLength),
  name: NonBlankText(FIELD_LIMITS.nameLength),
  unit: NonBlankText(FIELD_LIMITS.unitLength),
  priceCents: Type.Integer({minimum: 0, maximum: FIELD_LIMITS.priceCents}),
});

export const ProductChanges = PatchBody({
  ...NewProduct.properties,
  active: Type.Boolean({
    description: 'True reactivates. False also requires products.delete.',
  }),
});

const optionFields = {
  id: Uuid,
  productCode: Type.String(),
  name: Type.String(),
  unit: Type.String(),
  priceCents: Type.Integer(),
};

const recordFields = {
  ...optionFields,
  active: Type.Boolean(),
  updatedAt: DateTime,
};

export const Product = Type.Object(recordFields, {$id: 'Product'});

export const ProductDetail = Type.Object(
  {
    ...recordFields,
    hasOrderLines: Type.Boolean({
      description: 'When true, a delete deactivates the product instead.',
    }),
  },
  {$id: 'ProductDetail'},
);

export const ProductOption = Type.Object(optionFields, {$id: 'ProductOption'});

export const ProductCounts = Type.Object(
  {activeCount: Type.Integer(), inactiveCount: Type.Integer()},
  {$id: 'ProductCounts'},
);

export const ProductDeletion = Type.Object({
  outcome: StringEnum(['deleted', 'deactivated']),
});

export const ProductListQuery = ListQuery({
  active: Type.Optional(Type.Boolean({default: true})),
});

const ID_PATTERN = '[0-9a-f-]{36}';

export const ProductOptionsQuery = ListQuery({
  buyerId: Type.Optional(Uuid),
  ids: Type.Optional(
    Type.String({
      pattern: `^${ID_PATTERN}(,${ID_PATTERN}){0,${FIELD_LIMITS.orderLineCount - 1}}$`,
      description:
        'Comma-separated product ids. Returns the active ones as a single page and ignores the other parameters.',
    }),
  ),
});

export const ProductOptionsPage = Type.Object({
  ...Page(Type.Ref(ProductOption.$id)).properties,
  recentItems: Type.Array(Type.Ref(ProductOption.$id), {
    description:
      "On the first page, the matches that are in buyerId's latest orders. They are in items too.",
  }),
});
