import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {Circle} from 'react-native-svg';
import {LocationMap} from '../../src/components/LocationMap/LocationMap';
import {RouteMap} from '../../src/components/RouteMap/RouteMap';
import {renderWithTheme} from '../support/renderWithTheme';

jest.mock('../../src/hooks/useAdapters', () => ({
  useAdapters: () => ({
    MapRenderer: require('../../dev/adapters/FakeMapRenderer').FakeMapRenderer,
  }),
}));

const DEPOT = {lat: 37.77, lng: -122.42};
const ROUTE = {
  id: 'route',
  color: 'routeColor1',
  stops: [
    {id: 'a', lat: 37.78, lng: -122.41, sequence: 1, state: 'delivered'},
    {id: 'b', lat: 37.79, lng: -122.43, sequence: 2, state: 'next'},
  ],
};

test('RouteMap draws a large day as dots, with one label for each route', () => {
  const routes = ['A', 'B'].map(label => ({
    id: label,
    label,
    color: 'routeColor1',
    stops: times(25, index => ({
      id: index,
      lat: DEPOT.lat + index / 100,
      lng: DEPOT.lng,
      sequence: index + 1,
      state: 'planned',
    })),
  }));

  renderWithTheme(<RouteMap depot={DEPOT} routes={routes} />);

  const pinTexts = screen.getAllByText(/^[AB]\d*$/, {
    includeHiddenElements: true,
  });
  expect(pinTexts.map(text => text.props.children)).toEqual(['A', 'B']);
});

test('RouteMap names the depot and the state of each pin', () => {
  renderWithTheme(<RouteMap depot={DEPOT} routes={[ROUTE]} />);

  expect(screen.getByLabelText('Depot')).toBeVisible();
  expect(screen.getByLabelText('Map pin 1, delivered')).toBeVisible();
  expect(screen.getByLabelText('Map pin 2, next stop')).toBeVisible();
});

test('RouteMap puts the label of a route before its stop numbers', () => {
  renderWithTheme(<RouteMap depot={DEPOT} routes={[{...ROUTE, label: 'B'}]} />);

  expect(screen.getByLabelText('Map pin B2, next stop')).toBeVisible();
});

test('RouteMap reports the pressed stop and its route', () => {
  const onStopPress = jest.fn();
  renderWithTheme(
    <RouteMap depot={DEPOT} routes={[ROUTE]} onStopPress={onStopPress} />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Map pin 2, next stop'}));

  expect(onStopPress.mock.calls).toEqual([[ROUTE.stops[1], ROUTE]]);
});

test('LocationMap zooms out until a large accuracy circle fits', () => {
  renderWithTheme(<LocationMap {...DEPOT} accuracyM={85} markerKind="live" />);

  expect(screen.UNSAFE_getByType(Circle).props.r).toBeCloseTo(112);
});

test('LocationMap draws no circle for an unknown accuracy', () => {
  renderWithTheme(
    <LocationMap {...DEPOT} accuracyM={null} markerKind="live" />,
  );

  expect(screen.UNSAFE_queryByType(Circle)).toBeNull();
});
