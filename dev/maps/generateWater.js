import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import {
  formatCurvePath,
  formatLinePath,
  getDistanceToSegment,
  listSegments,
} from './geometry';

const BAY_CLEARANCE = 20;
const MINIMUM_BAY_DEPTH = 28;
const MAXIMUM_BAY_DEPTH = 100;
const LABELLED_BAY_DEPTH = 82;
const RIVER_CLEARANCE = 19;
const RIVER_CANDIDATE_COUNT = 40;

/** Directions from land to sea, in radians from the x axis, preferred first. */
const BAY_ANGLES = [0.95, 0.65, 2.2, 2.5, -0.95, -0.65, -2.2, -2.5];

/** Measures how far a bay can reach in from the corner that `angle` points at. */
function measureBay(angle, {width, height, markerPoints}) {
  const normal = {x: Math.cos(angle), y: Math.sin(angle)};
  const corner = {x: normal.x > 0 ? width : 0, y: normal.y > 0 ? height : 0};
  const markerDepths = markerPoints.map(
    ({x, y}) => (corner.x - x) * normal.x + (corner.y - y) * normal.y,
  );
  const freeDepth = Math.min(...markerDepths) - BAY_CLEARANCE;
  return {normal, corner, depth: Math.min(MAXIMUM_BAY_DEPTH, freeDepth)};
}

/** The bay lies outside the markers' convex hull, so no leg crosses it either. */
export function generateBay({random, ...view}) {
  const {normal, corner, depth} = maxBy(
    BAY_ANGLES.map(angle => measureBay(angle, view)),
    'depth',
  );
  if (depth < MINIMUM_BAY_DEPTH) {
    return null;
  }

  const toViewPoint = (alongShore, inland) => ({
    x: corner.x - normal.y * alongShore - normal.x * inland,
    y: corner.y + normal.x * alongShore - normal.y * inland,
  });
  const shore = range(-240, 241, 30).map(alongShore =>
    toViewPoint(alongShore, depth - random.getNumber(0, 20)),
  );
  const seaCorners = [toViewPoint(240, -100), toViewPoint(-240, -100)];
  const piers = [38, 50, 62].map(alongShore => {
    const offset = alongShore * Math.sign(normal.x * normal.y);
    return [toViewPoint(offset, depth), toViewPoint(offset, depth - 24)];
  });

  return {
    path: `${formatCurvePath([...shore, seaCorners[0]])}L${seaCorners[1].x},${seaCorners[1].y}Z`,
    pierPath: piers.map(formatLinePath).join(''),
    isInland: ({x, y}) =>
      (corner.x - x) * normal.x + (corner.y - y) * normal.y > depth,
    labelPoint:
      depth < LABELLED_BAY_DEPTH
        ? null
        : {
            x: corner.x - Math.sign(normal.x) * 36,
            y: corner.y - Math.sign(normal.y) * 34,
          },
  };
}

function generateRiverCandidate({width, height, random}) {
  const drift = random.getNumber(-10, 10);
  let x = width * random.getNumber(0.15, 0.85);
  return range(-40, height + 80, 44).map(y => {
    x += drift + random.getNumber(-20, 20);
    return {x, y};
  });
}

function measureClearance(points, markerPoints) {
  const distances = listSegments(points).flatMap(segment =>
    markerPoints.map(point => getDistanceToSegment(point, segment)),
  );
  return Math.min(...distances);
}

/** Returns null when every candidate course passes under a marker. */
export function generateRiver({markerPoints, ...view}) {
  const points = range(RIVER_CANDIDATE_COUNT)
    .map(() => generateRiverCandidate(view))
    .find(course => measureClearance(course, markerPoints) > RIVER_CLEARANCE);
  return points
    ? {path: formatCurvePath(points), segments: listSegments(points)}
    : null;
}
