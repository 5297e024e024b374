import {calculateMapRegion} from './calculateMapRegion';

const VIEWPORT = {
  width: 400,
  height: 400,
  edgePadding: {top: 0, right: 0, bottom: 0, left: 0},
  minimumSpanM: 1112,
};

test('gives a single location the minimum span', () => {
  expect(
    calculateMapRegion({...VIEWPORT, locations: [{lat: 60, lng: 10}]}),
  ).toEqual({
    latitude: expect.closeTo(60, 5),
    longitude: expect.closeTo(10, 5),
    latitudeDelta: expect.closeTo(0.01, 5),
    longitudeDelta: expect.closeTo(0.02, 5),
  });
});

test('extends the region under the edge padding', () => {
  const region = calculateMapRegion({
    ...VIEWPORT,
    edgePadding: {top: 0, right: 200, bottom: 200, left: 0},
    locations: [
      {lat: 0.1, lng: 0},
      {lat: 0, lng: 0.1},
    ],
  });

  expect(region).toEqual({
    latitude: expect.closeTo(0, 5),
    longitude: expect.closeTo(0.1, 5),
    latitudeDelta: expect.closeTo(0.2, 5),
    longitudeDelta: expect.closeTo(0.2, 5),
  });
});

test('limits the region to the globe', () => {
  const region = calculateMapRegion({
    ...VIEWPORT,
    width: 2000,
    locations: [
      {lat: 80, lng: 0},
      {lat: -80, lng: 0},
    ],
  });

  expect(region).toMatchObject({latitudeDelta: 170, longitudeDelta: 359});
});
