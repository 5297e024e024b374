import {encode} from '@mapbox/polyline';
import {screen} from '@testing-library/react-native';
import {Circle} from 'react-native-svg';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {RouteThumbnail} from './RouteThumbnail';

const DEPOT = [37.77, -122.42];
const POLYLINE = encode([
  DEPOT,
  [37.78, -122.42],
  [37.78, -122.41],
  [37.77, -122.41],
  DEPOT,
]);

const countStopDots = () => screen.UNSAFE_queryAllByType(Circle).length;

test('draws a dot for each stop and none for the return to the depot', () => {
  renderWithTheme(<RouteThumbnail polyline={POLYLINE} />);

  expect(countStopDots()).toBe(3);
});

test('draws dots for the highlighted range only', () => {
  renderWithTheme(
    <RouteThumbnail
      polyline={POLYLINE}
      highlightedRange={{firstSequence: 2, lastSequence: 3}}
    />,
  );

  expect(countStopDots()).toBe(2);
});

test('draws an empty tile without a polyline', () => {
  renderWithTheme(<RouteThumbnail polyline={null} />);

  expect(countStopDots()).toBe(0);
});
