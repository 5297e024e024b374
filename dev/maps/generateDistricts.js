import range from 'lodash/range';
import {
  formatCurvePath,
  formatLinePath,
  formatRectanglePath,
  getMidpoint,
  listSegments,
} from './geometry';

const DISTRICT_WIDTH = 128;
const DISTRICT_HEIGHT = 92;

/** Half the side of a street grid; it covers a district at any rotation. */
const GRID_RADIUS = 110;

const TOWN_SLOPE = -0.11;
const STREET_PROBABILITY = 0.86;
const PARK_PROBABILITY = 0.028;

/** Rows of district corners, sheared and jittered, that extend past the view. */
function generateLattice({width, height, random}) {
  const left = -random.getNumber(40, 100);
  const top = -random.getNumber(50, 80);
  return range(top, height + 1.6 * DISTRICT_HEIGHT, DISTRICT_HEIGHT).map(y =>
    range(left, width + 1.4 * DISTRICT_WIDTH, DISTRICT_WIDTH).map(x => ({
      x: x - (TOWN_SLOPE * (y - height / 2)) / 3 + random.getNumber(-9, 9),
      y: y + TOWN_SLOPE * (x - width / 2) + random.getNumber(-8, 8),
    })),
  );
}

function generateStreetOffsets(spacing, random) {
  return range(-GRID_RADIUS, GRID_RADIUS, spacing).map(
    offset => offset + random.getNumber(-2.5, 2.5),
  );
}

/** Returns path data centred on the origin. Omitted streets merge blocks. */
function generateStreetGrid(random) {
  const columns = generateStreetOffsets(random.getNumber(13, 21), random);
  const rows = generateStreetOffsets(random.getNumber(11, 16), random);
  const streets = [];
  const parks = [];
  for (const [left, right] of listSegments(columns)) {
    for (const [top, bottom] of listSegments(rows)) {
      const corner = {x: left, y: top};
      if (random.getBoolean(STREET_PROBABILITY)) {
        streets.push(formatLinePath([corner, {x: right, y: top}]));
      }
      if (random.getBoolean(STREET_PROBABILITY)) {
        streets.push(formatLinePath([corner, {x: left, y: bottom}]));
      }
      if (random.getBoolean(PARK_PROBABILITY)) {
        parks.push(formatRectanglePath({left, top, right, bottom}));
      }
    }
  }
  return {streetPath: streets.join(''), parkPath: parks.join('')};
}

function generateLargePark(random) {
  const center = {x: random.getNumber(-20, 20), y: random.getNumber(-12, 12)};
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => ({
    x: center.x + signX * random.getNumber(17, 31),
    y: center.y + signY * random.getNumber(12, 22),
  }));
  return `${formatLinePath(corners)}Z`;
}

function generateHighway({width, height, random}) {
  const points = range(5).map(index => ({
    x: -30 + (index * (width + 60)) / 4,
    y: height * (0.98 - index * 0.13) + random.getNumber(-18, 18),
  }));
  return formatCurvePath(points);
}

/** Districts with their own rotated street grid, and the roads between them. */
export function generateDistricts({width, height, random}) {
  const rows = generateLattice({width, height, random});
  const columns = rows[0].map((_, index) => rows.map(row => row[index]));
  const districts = listSegments(rows).flatMap(([upper, lower], rowIndex) =>
    range(upper.length - 1).map(index => ({
      outline: [upper[index], upper[index + 1], lower[index + 1], lower[index]],
      center: getMidpoint(upper[index], lower[index + 1]),
      rotation: random.getNumber(-24, 14),
      largeParkPath:
        (index + 2 * rowIndex) % 4 === 0 ? generateLargePark(random) : null,
      ...generateStreetGrid(random),
    })),
  );
  const arterials = [
    ...rows.filter((_, index) => index % 2 === 1),
    ...columns.filter((_, index) => index % 3 !== 0),
  ].map(formatLinePath);

  return {
    districts,
    collectorPath: [...rows, ...columns].map(formatLinePath).join(''),
    arterialPath: arterials.join('') + generateHighway({width, height, random}),
  };
}
