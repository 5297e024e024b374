import {runInThisContext} from 'node:vm';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderWithTheme} from '../../test/support/renderWithTheme';
import {CalendarPicker} from './CalendarPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const MARCH_FIRST = new Date(2027, 2, 1, 0, 30);

// Jest gives tests a copy of `process.env`. Only the real one sets the time zone.
const environment = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

const onChange = jest.fn();
const onDismiss = jest.fn();

const buildPicker = props => (
  <CalendarPicker
    value="2027-01-14"
    title="Route date"
    onChange={onChange}
    onDismiss={onDismiss}
    {...props}
  />
);

beforeEach(() => jest.clearAllMocks());

afterEach(() => {
  if (originalTimeZone === undefined) {
    delete environment.TZ;
  } else {
    environment.TZ = originalTimeZone;
  }
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderWithTheme(buildPicker());
  });

  test.each([
    ['Pacific/Auckland', '2027-03-01T12:00+13:00'],
    ['America/Los_Angeles', '2027-03-01T12:00-08:00'],
  ])(
    'opens at local noon of the given date in %s',
    (timeZone, expectedInstant) => {
      environment.TZ = timeZone;

      screen.rerender(buildPicker({value: '2027-03-01'}));

      expect(getDialogOptions().value).toEqual(new Date(expectedInstant));
    },
  );

  test.each([
    ['2027-03-01T00:30+13:00', 'Pacific/Auckland'],
    ['2027-03-01T23:30-08:00', 'America/Los_Angeles'],
  ])('picking %s in %s reports 2027-03-01', (instant, timeZone) => {
    environment.TZ = timeZone;

    getDialogOptions().onValueChange({}, new Date(instant));

    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test.each(['onDismiss', 'onError'])(
    'reports %s as a dismissal',
    callbackName => {
      getDialogOptions()[callbackName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    },
  );

  test('uses a new callback without reopening the dialog', () => {
    const latestOnChange = jest.fn();
    screen.rerender(buildPicker({onChange: latestOnChange}));

    getDialogOptions().onValueChange({}, MARCH_FIRST);

    expect(latestOnChange).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const selectDate = date =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    renderWithTheme(buildPicker());
    await screen.findByText('Route date');
  });

  test('reports the last selected date on Done', () => {
    selectDate(new Date(2027, 2, 14));
    selectDate(MARCH_FIRST);

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('discards the selection on Close', () => {
    selectDate(MARCH_FIRST);

    fireEvent.press(screen.getAllByRole('button', {name: 'Close'}).at(-1));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
});
