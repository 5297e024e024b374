import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {getDistanceToSegment} from './geometry';

/** Fictional, and absent from the demo data so that text queries never match them. */
const DISTRICT_LABELS = [
  {text: 'Westmere', preferredX: 0.14, preferredY: 0.16},
  {text: 'Midtown', preferredX: 0.5, preferredY: 0.45},
  {text: 'Highcroft', preferredX: 0.84, preferredY: 0.32},
];

const LABEL_HALF_WIDTH = 24;
const MARKER_CLEARANCE = 24;
const LINE_CLEARANCE = 11;
const LABEL_SPACING = 90;
const MAXIMUM_DISPLACEMENT = 80;

const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Puts each label near its preferred position, clear of markers and `segments`. */
export function placeDistrictLabels({
  width,
  height,
  markerPoints,
  segments,
  bay,
}) {
  const candidates = range(40, width - 39, 10).flatMap(x =>
    range(20, height - 39, 10).map(y => ({x, y})),
  );

  function isUnobstructed({x, y}) {
    const baseline = [
      {x: x - LABEL_HALF_WIDTH, y},
      {x: x + LABEL_HALF_WIDTH, y},
    ];
    const samples = range(-2, 3).map(step => ({
      x: x + (step * LABEL_HALF_WIDTH) / 2,
      y,
    }));
    return (
      markerPoints.every(
        point => getDistanceToSegment(point, baseline) > MARKER_CLEARANCE,
      ) &&
      samples.every(
        sample =>
          (!bay || bay.isInland(sample)) &&
          segments.every(
            segment => getDistanceToSegment(sample, segment) > LINE_CLEARANCE,
          ),
      )
    );
  }

  const labels = [];
  for (const {text, preferredX, preferredY} of DISTRICT_LABELS) {
    const preferred = {x: preferredX * width, y: preferredY * height};
    const nearbyCandidates = candidates.filter(
      point =>
        getDistance(point, preferred) < MAXIMUM_DISPLACEMENT &&
        labels.every(label => getDistance(point, label) > LABEL_SPACING),
    );
    const position = sortBy(nearbyCandidates, point =>
      getDistance(point, preferred),
    ).find(isUnobstructed);
    if (position) {
      labels.push({text, ...position});
    }
  }
  return labels;
}
