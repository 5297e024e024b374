import {coordinatesSchema} from './coordinatesSchema';

test.each([
  [
    {lat: '90', lng: '-180'},
    {lat: 90, lng: -180},
  ],
  [
    {lat: '51,48', lng: '0'},
    {lat: 51.48, lng: 0},
  ],
])('accepts %j', (input, expected) => {
  expect(coordinatesSchema.parse(input)).toEqual(expected);
});

test.each([
  [{lat: '91', lng: '10'}, 'lat', 'Enter a number from -90 to 90'],
  [{lat: '', lng: '10'}, 'lat', 'Enter a number from -90 to 90'],
  [{lat: '10', lng: '-180.1'}, 'lng', 'Enter a number from -180 to 180'],
  [{lat: '0', lng: '0.0'}, 'lat', '0, 0 isn’t a real location'],
])('refuses %j at %s', (input, fieldName, message) => {
  expect(coordinatesSchema.safeParse(input).error.issues).toMatchObject([
    {path: [fieldName], message},
  ]);
});
