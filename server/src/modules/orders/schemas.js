import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {ListQuery} from '../../http/pagination.js';
import {
  CalendarDate,
  DateTime,
  Nullable,
  StrictObject,
  StringEnum,
  Text,
  Uuid,
} from '../../http/schema-types.js';

const Quantity = Type.Integer({minimum: 1, maximum: FIELD_LIMITS.quantity});

export const UnpricedLine = Type.Object({
  productId: Uuid,
  productCode: Type.String(),
  productName: Type.String(),
  unit: Type.String(),
  quantity: Quantity,
});

const OrderLine = Type.Object({
  id: Uuid,
  orderId: Uuid,
  ...UnpricedLine.properties,
  unitPriceCents: Type.Integer(),
  lineCents: Type.Integer(),
});

const DeliveryAttempt = Type.Object({
  routeId: Uuid,
  routeDate: CalendarDate,
  failureReason: Nullable(
    Type.String({
      description: "The stop's failureReason; null if it was not attempted.",
    }),
  ),
  failureNote: Nullable(Type.String()),
  attemptedByName: Type.String(),
  attemptedAt: DateTime,
});

const listItemFields = {
  id: Uuid,
  orderNumber: Type.Integer(),
  status: StringEnum(['unrouted', 'routed', 'delivered', 'archived']),
  version: Type.Integer(),
  notes: Nullable(Type.String()),
  totalCents: Type.Integer(),
  itemCount: Type.Integer({description: 'The sum of the quantities.'}),
  buyerId: Uuid,
  buyer: Type.Object({
    id: Uuid,
    name: Type.String(),
    address: Type.String(),
    city: Type.String(),
    hasLocation: Type.Boolean(),
    isDeleted: Type.Boolean(),
  }),
  routeId: Nullable(Uuid),
  route: Nullable(
    Type.Object({
      id: Uuid,
      date: CalendarDate,
      driverId: Uuid,
      driverName: Type.String(),
      stopSequence: Type.Integer(),
    }),
  ),
  createdAt: DateTime,
  createdBy: Uuid,
  createdByName: Type.String(),
  routedAt: Nullable(DateTime),
  routedByName: Nullable(Type.String()),
  deliveredAt: Nullable(DateTime),
  deliveredByName: Nullable(Type.String()),
  archivedAt: Nullable(DateTime),
  archivedByName: Nullable(Type.String()),
};

export const OrderListItem = Type.Object(listItemFields, {
  $id: 'OrderListItem',
});

export const Order = Type.Object(
  {
    ...listItemFields,
    lines: Type.Array(OrderLine),
    deliveryAttempts: Type.Array(DeliveryAttempt, {
      description: 'The routes that returned this order, oldest first.',
    }),
  },
  {$id: 'Order'},
);

export const OpenOrdersQuery = Type.Object({
  cursor: Type.Optional(
    Type.String({
      pattern: '^[1-9]\\d{0,14}\\.[0-9a-f]{32}$',
      description:
        'An earlier nextCursor. Orders that have not changed since may then be left out of items.',
    }),
  ),
});

export const OpenOrders = Type.Object({
  items: Type.Array(Type.Ref(Order.$id)),
  orderNumbers: Type.Array(Type.Integer(), {
    description: 'Those of all open orders, changed or not.',
  }),
  nextCursor: Type.String(),
});

const CentsSum = Type.String({
  pattern: '^\\d+$',
  description: 'Decimal digits, because a sum of totals can exceed 2^53.',
});

export const OrderSummary = Type.Object(
  {
    unroutedCount: Type.Integer(),
    unroutedTotalCents: CentsSum,
    routedCount: Type.Integer({description: 'Includes delivered orders.'}),
    routedTotalCents: CentsSum,
    deliveredCount: Type.Integer(),
    routableOrderCount: Type.Integer({
      description: 'Unrouted orders whose buyer has a location.',
    }),
    routableStopCount: Type.Integer({
      description: 'Distinct buyers of the routable orders.',
    }),
  },
  {$id: 'OrderSummary'},
);

export const OrderListQuery = ListQuery({
  statusGroup: Type.Optional(
    StringEnum(['unrouted', 'routed', 'archived'], {
      description: '`routed` includes delivered orders. Default: every order.',
    }),
  ),
  buyerId: Type.Optional(Uuid),
});

const inputFields = {
  buyerId: Uuid,
  notes: Type.Optional(Nullable(Text(FIELD_LIMITS.notesLength))),
  lines: Type.Array(StrictObject({productId: Uuid, quantity: Quantity}), {
    minItems: 1,
    maxItems: FIELD_LIMITS.orderLineCount,
  }),
};

export const NewOrder = StrictObject(inputFields);

export const OrderReplacement = StrictObject({
  ...inputFields,
  version: Type.Integer({minimum: 1}),
});

export const ArchiveRequest = StrictObject({
  ids: Type.Array(Uuid, {
    minItems: 1,
    maxItems: FIELD_LIMITS.archiveOrderCount,
  }),
});

export const ArchiveResult = Type.Object({
  archivedCount: Type.Integer({
    description: 'Includes orders that were already archived.',
  }),
  skippedCount: Type.Integer(),
});
