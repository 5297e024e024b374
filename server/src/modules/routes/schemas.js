import {Type} from 'typebox';
import {
  CalendarDate,
  DateTime,
  Latitude,
  Longitude,
  Nullable,
  StringEnum,
  Uuid,
} from '../../http/schema-types.js';
import {UnpricedLine} from '../orders/schemas.js';

export const FAILURE_REASONS = ['closed', 'refused', 'no_access', 'other'];

function NullableEnum(values) {
  return Type.Unsafe({type: ['string', 'null'], enum: [...values, null]});
}

const StopOutcome = NullableEnum(['delivered', 'failed', 'not_attempted']);

const StopOrder = Type.Object({
  id: {...Nullable(Uuid), description: 'Null once a returned order is deleted'},
  orderNumber: Type.Integer(),
  status: StringEnum(['unrouted', 'routed', 'delivered', 'archived'], {
    description: 'A returned order stays unrouted here, wherever it goes next',
  }),
  isReturned: Type.Boolean(),
  notes: Nullable(Type.String()),
  itemCount: Type.Integer(),
  deliveredAt: Nullable(DateTime),
  lines: Type.Array(UnpricedLine),
});

export const RouteStop = Type.Object(
  {
    id: Uuid,
    routeId: Uuid,
    sequence: Type.Integer(),
    loadingPosition: Type.Integer(),
    buyerId: Uuid,
    buyer: Type.Object({
      id: Uuid,
      name: Type.String(),
      address: Type.String(),
      city: Type.String(),
      contactName: Nullable(Type.String()),
      phone: Nullable(Type.String()),
      notes: Nullable(Type.String()),
      lat: Latitude,
      lng: Longitude,
    }),
    orderIds: Type.Array(Uuid, {description: 'Includes returned orders'}),
    orders: Type.Array(StopOrder),
    itemCount: Type.Integer(),
    legDistanceM: Nullable(
      Type.Integer({description: 'From the previous stop or the depot'}),
    ),
    outcome: StopOutcome,
    outcomeAt: Nullable(DateTime),
    failureReason: NullableEnum(FAILURE_REASONS),
    failureNote: Nullable(Type.String()),
  },
  {$id: 'RouteStop'},
);

const routeFields = {
  id: Uuid,
  date: CalendarDate,
  driverId: Uuid,
  driverName: Type.String(),
  needsDriver: Type.Boolean({
    description: 'The route is open and its driver can no longer drive it',
  }),
  status: StringEnum(['planned', 'in_progress', 'completed']),
  isEditable: Type.Boolean(),
  startLat: Latitude,
  startLng: Longitude,
  optimizationFailed: Type.Boolean({
    description: 'While true, every distance and the duration are null',
  }),
  totalDistanceM: Nullable(Type.Integer()),
  totalDurationS: Nullable(Type.Integer()),
  returnDistanceM: Nullable(
    Type.Integer({description: 'From the last stop to the depot'}),
  ),
  geometry: Type.String({description: 'The round trip as an encoded polyline'}),
  stopCount: Type.Integer(),
  orderCount: Type.Integer(),
  itemCount: Type.Integer(),
  stopOutcomes: Type.Array(StopOutcome, {description: 'In stop sequence'}),
  version: Type.Integer(),
  createdAt: DateTime,
  startedAt: Nullable(DateTime),
  completedAt: Nullable(DateTime),
};

const Stops = Type.Array(Type.Ref(RouteStop.$id));

export const Route = Type.Object(
  {...routeFields, stops: Stops},
  {$id: 'Route'},
);

export const RouteSummary = Type.Object(
  {...routeFields, stops: Type.Optional(Stops)},
  {$id: 'RouteSummary'},
);

export const RoutableBuyer = Type.Object(
  {
    buyerId: Uuid,
    name: Type.String(),
    address: Type.String(),
    city: Type.String(),
    lat: Nullable(Latitude),
    lng: Nullable(Longitude),
    hasLocation: Type.Boolean(),
    orders: Type.Array(
      Type.Object({
        id: Uuid,
        orderNumber: Type.Integer(),
        itemCount: Type.Integer(),
        totalCents: Type.Optional(
          Type.Integer({description: 'Only for a caller with orders.view'}),
        ),
      }),
    ),
  },
  {$id: 'RoutableBuyer'},
);

export const Driver = Type.Object(
  {id: Uuid, displayName: Type.String()},
  {$id: 'Driver'},
);
