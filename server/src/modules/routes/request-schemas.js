import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {CalendarDate, StrictObject, Uuid} from '../../http/schema-types.js';

const planFields = {
  date: CalendarDate,
  driverId: Uuid,
  stops: Type.Array(
    StrictObject({buyerId: Uuid, orderIds: Type.Array(Uuid, {minItems: 1})}),
    {
      minItems: 1,
      maxItems: FIELD_LIMITS.routeStopCount,
    },
  ),
  optimizationFailed: Type.Optional(
    Type.Boolean({description: 'An edit that omits it keeps the stored value'}),
  ),
};

export const RoutePlan = StrictObject(planFields);

export const RouteBatch = StrictObject({
  routes: Type.Array(RoutePlan, {
    minItems: 1,
    maxItems: FIELD_LIMITS.dayStopCount,
  }),
});

export const RouteEdit = StrictObject({
  ...planFields,
  version: Type.Integer({minimum: 1}),
});

export const DriverAssignment = StrictObject({driverId: Uuid});

export const RouteListQuery = Type.Object({
  date: Type.Optional(CalendarDate),
  startDate: Type.Optional(CalendarDate),
  endDate: Type.Optional(CalendarDate),
  includeStops: Type.Optional(Type.Boolean({default: false})),
});
