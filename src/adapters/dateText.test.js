import {runInThisContext} from 'node:vm';
import {toDateText, toPickerDate} from './dateText';

// Jest gives tests a copy of `process.env`. Only the real one sets the time zone.
const environment = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) {
    delete environment.TZ;
  } else {
    environment.TZ = originalTimeZone;
  }
});

test.each([
  ['2027-03-01T00:30+13:00', 'Pacific/Auckland'],
  ['2027-03-01T23:30-08:00', 'America/Los_Angeles'],
])('picking %s in %s gives 2027-03-01', (instant, timeZone) => {
  environment.TZ = timeZone;

  expect(toDateText(new Date(instant))).toBe('2027-03-01');
});

test.each([
  ['2027-03-01', 'Pacific/Auckland', '2027-03-01T12:00+13:00'],
  ['2027-03-01', 'America/Los_Angeles', '2027-03-01T12:00-08:00'],
  ['2027-03-14', 'America/Havana', '2027-03-14T12:00-04:00'],
])('%s opens at local noon in %s', (dateText, timeZone, expectedInstant) => {
  environment.TZ = timeZone;

  expect(toPickerDate(dateText)).toEqual(new Date(expectedInstant));
});
