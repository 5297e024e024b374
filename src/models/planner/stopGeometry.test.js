import {findOutlierStops} from './stopGeometry';

const DEPOT = {lat: 0, lng: 0};
const KM_PER_DEGREE = 111.2;

test.each([
  {
    name: 'a stop far from a town',
    positionsKm: [1, 2, 3, 40],
    expectedKm: [40],
  },
  {name: 'the farther of two stops', positionsKm: [1, 40], expectedKm: [40]},
  {name: 'no stop of a rural route', positionsKm: [15, 30, 55], expectedKm: []},
  {
    name: 'no stop at a town’s edge',
    positionsKm: [0.1, 0.2, 6],
    expectedKm: [],
  },
  {
    name: 'neither of two far neighbours',
    positionsKm: [1, 2, 40, 41],
    expectedKm: [],
  },
  {
    name: 'no suburban stop within the delivery radius',
    positionsKm: [-18, 1, 2, 3, 4, 20],
    expectedKm: [],
  },
  {name: 'no only stop', positionsKm: [400], expectedKm: []},
])('finds $name', ({positionsKm, expectedKm}) => {
  const stops = positionsKm.map(km => ({km, lat: 0, lng: km / KM_PER_DEGREE}));

  expect(findOutlierStops(stops, DEPOT).map(stop => stop.km)).toEqual(
    expectedKm,
  );
});
