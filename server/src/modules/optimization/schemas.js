import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {Latitude, Longitude, StrictObject} from '../../http/schema-types.js';

function buildRouteFields(maxStopCount) {
  return {
    startLocation: StrictObject({lat: Latitude, lng: Longitude}),
    stops: Type.Array(
      StrictObject({id: Type.String(), lat: Latitude, lng: Longitude}),
      {minItems: 1, maxItems: maxStopCount},
    ),
  };
}

export const RouteRequest = StrictObject(
  buildRouteFields(FIELD_LIMITS.routeStopCount),
);

export const FleetRequest = StrictObject({
  ...buildRouteFields(FIELD_LIMITS.dayStopCount),
  driverCount: Type.Integer({minimum: 1, maximum: FIELD_LIMITS.dayStopCount}),
  maxStopsPerRoute: Type.Optional(
    Type.Integer({
      minimum: 1,
      maximum: FIELD_LIMITS.routeStopCount,
      default: FIELD_LIMITS.routeStopCount,
    }),
  ),
});

export const RouteEstimate = Type.Object(
  {
    orderedStopIds: Type.Array(Type.String()),
    distanceM: Type.Integer(),
    legDistancesM: Type.Array(Type.Integer(), {
      description: 'The leg to each stop, then the return leg',
    }),
    durationS: Type.Integer(),
    polyline: Type.String({
      description: 'Encoded polyline of the start, the stops and the start',
    }),
  },
  {$id: 'RouteEstimate'},
);

export const FleetPlan = Type.Object({
  routes: Type.Array(Type.Ref(RouteEstimate.$id), {
    description: 'At most driverCount routes, none of them empty',
  }),
});
