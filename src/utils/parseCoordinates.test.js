import fc from 'fast-check';

import {parseCoordinates, parseDegrees} from './parseCoordinates';

describe('parseCoordinates', () => {
  test.each([
    '37.775, -122.42',
    '37.775,-122.42',
    ' (37.775 −122.42) ',
    '37,775; -122,42',
    '37,775, -122,42',
    '37.775° N, 122.42° W',
    `37°46'30.0"N 122°25'12.0"W`,
    'geo:37.775,-122.42?z=17',
    'geo:0.0,0.0?q=37.775,-122.42(Shop)',
    'https://www.google.com/maps/@37.775,-122.42,17z',
    'https://www.google.com/maps/search/37.775,+-122.42?entry=tts',
    'https://www.google.com/maps/search/?api=1&query=37.775%2C-122.42',
    'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=37.775,-122.42',
    'https://maps.apple.com/?ll=37.775,-122.42&q=100%',
    'https://maps.apple.com/place?coordinate=37.775,-122.42&name=Shop',
    'https://waze.com/ul?ll=37.775%2C-122.42&navigate=yes',
    'https://www.openstreetmap.org/?mlat=37.775&mlon=-122.42#map=9/37.1/-122.1',
    'https://www.openstreetmap.org/#map=19/37.775/-122.42',
  ])('reads %s', text => {
    expect(parseCoordinates(text)).toEqual({lat: 37.775, lng: -122.42});
  });

  test('takes the pin of a link, not the centre of its viewport', () => {
    const link =
      'https://www.google.com/maps/place/Shop/@37.1,-122.1,12z/data=!4m6!8m2!3d37.775!4d-122.42';

    expect(parseCoordinates(link)).toEqual({lat: 37.775, lng: -122.42});
  });

  test.each([
    '',
    '37,77',
    '37.775',
    '412 Orchard Ave',
    'https://maps.app.goo.gl/AbCdEf123',
    'https://www.google.com/maps/dir/Depot/Shop/@37.5,-122.3,11z',
  ])('finds none in "%s"', text => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test('reads back any printed pair', () => {
    const createDegrees = limit =>
      fc
        .integer({min: -limit * 1e6, max: limit * 1e6})
        .map(value => value / 1e6);

    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        expect(
          parseCoordinates(`${lat.toFixed(6)}, ${lng.toFixed(6)}`),
        ).toEqual({lat, lng});
      }),
      {seed: 1},
    );
  });
});

describe('parseDegrees', () => {
  test.each([
    ['37', 37],
    ['-122,42', -122.42],
    [' −0.5 ', -0.5],
  ])('reads "%s"', (text, expected) => {
    expect(parseDegrees(text)).toBe(expected);
  });

  test.each(['', ' ', '-', '1e2', '0x10', '1.2.3'])(
    'never turns "%s" into a number',
    text => {
      expect(parseDegrees(text)).toBeNull();
    },
  );
});
