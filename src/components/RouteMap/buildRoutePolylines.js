const CASING_MARGIN = 2.5;

/** Without a `color` role, a leg has the colour of its route. */
const LEG_STYLES = {
  planned: {width: 3.5},
  current: {width: 5},
  thin: {width: 2.5},
  travelled: {width: 2.2, dashPattern: [1, 5.5], color: 'outline'},
  return: {width: 2.5, dashPattern: [5, 6]},
};

const hasOutcome = ({state}) => state === 'delivered' || state === 'failed';

/** The style of the leg that ends at `stop`. */
function getLegStyle(stop, isRouteFinished) {
  if (hasOutcome(stop)) {
    return isRouteFinished ? LEG_STYLES.thin : LEG_STYLES.travelled;
  }
  if (stop.state === 'next') {
    return LEG_STYLES.current;
  }
  return stop.state === 'remaining' ? LEG_STYLES.thin : LEG_STYLES.planned;
}

/** Joins consecutive legs of one style, since each polyline is a native view. */
function listSections(depot, {stops}) {
  const isRouteFinished = stops.every(hasOutcome);
  const waypoints = stops.map(stop => ({
    coordinate: {lat: stop.lat, lng: stop.lng},
    style: getLegStyle(stop, isRouteFinished),
  }));
  if (depot && stops.length > 0) {
    const coordinate = {lat: depot.lat, lng: depot.lng};
    waypoints.unshift({coordinate});
    waypoints.push({coordinate, style: LEG_STYLES.return});
  }

  const sections = [];
  waypoints.slice(1).forEach(({coordinate, style}, index) => {
    if (sections.at(-1)?.style !== style) {
      sections.push({style, coordinates: [waypoints[index].coordinate]});
    }
    sections.at(-1).coordinates.push(coordinate);
  });
  return sections;
}

/** Returns the polylines of `routes` in drawing order: casings, then legs. */
export function buildRoutePolylines({depot, routes, colors}) {
  const legs = routes.flatMap(route =>
    listSections(depot, route).map(({style, coordinates}, index) => ({
      id: `${route.id}:${index}`,
      coordinates,
      color: colors[style.color ?? route.color],
      width: style.width,
      dashPattern: style.dashPattern,
    })),
  );
  const casings = legs.map(({id, coordinates, width}) => ({
    id: `${id}:casing`,
    coordinates,
    color: colors.surface,
    width: width + CASING_MARGIN,
  }));
  return [...casings, ...legs];
}
