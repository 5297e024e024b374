import * as fc from 'fast-check';
import {fitMapProjection} from './fitMapProjection';

const VIEW = {
  width: 400,
  height: 240,
  edgePadding: {top: 10, right: 20, bottom: 30, left: 60},
  minimumSpanM: 100,
};

const fitLocations = locations => fitMapProjection({...VIEW, locations});

test('centres a single location in the padded area', () => {
  const location = {lat: 37.77, lng: -122.42};

  const point = fitLocations([location]).projectPoint(location);

  expect(point).toEqual({x: 220, y: 110});
});

test('shows minimumSpanM across the shorter side for a single location', () => {
  const {metersPerPoint} = fitLocations([{lat: 60, lng: 10}]);

  expect(metersPerPoint).toBeCloseTo(0.5);
});

test('zooms out to contain the radius of a location', () => {
  const {metersPerPoint} = fitLocations([{lat: 60, lng: 10, radiusM: 300}]);

  expect(metersPerPoint).toBeCloseTo(3);
});

test('draws north at the top', () => {
  const south = {lat: -34, lng: 151};
  const north = {lat: -33, lng: 151};

  const {projectPoint} = fitLocations([south, north]);

  expect(projectPoint(north).y).toBeCloseTo(10);
  expect(projectPoint(south).y).toBeCloseTo(210);
});

test('takes the short way across the antimeridian', () => {
  const west = {lat: 0, lng: 179.99};
  const east = {lat: 0, lng: -179.99};

  const {projectPoint, metersPerPoint} = fitLocations([east, west]);

  expect(projectPoint(west).x).toBeCloseTo(60);
  expect(projectPoint(east).x).toBeCloseTo(380);
  expect(metersPerPoint * 320).toBeCloseTo(2224, 0);
});

test('keeps any locations inside the padded area', () => {
  const location = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lng: fc.double({min: -180, max: 180, noNaN: true}),
  });

  fc.assert(
    fc.property(fc.array(location, {minLength: 1}), locations => {
      const points = locations.map(fitLocations(locations).projectPoint);
      for (const {x, y} of points) {
        expect(Math.abs(x - 220)).toBeLessThan(160.001);
        expect(Math.abs(y - 110)).toBeLessThan(100.001);
      }
    }),
    {seed: 1},
  );
});
