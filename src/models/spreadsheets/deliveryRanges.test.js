import {changeRangeBound, getPresetRanges} from './deliveryRanges';

test.each([
  ['2027-01-10', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('on %s, last month is %s to %s', (today, startDate, endDate) => {
  expect(getPresetRanges(today).lastMonth).toEqual({startDate, endDate});
});

test('the last seven days include today', () => {
  expect(getPresetRanges('2027-01-03').lastSevenDays).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test.each([
  ['startDate', '2027-01-05', '2027-01-05', '2027-01-20'],
  ['startDate', '2027-02-01', '2027-02-01', '2027-02-01'],
  ['endDate', '2027-01-01', '2027-01-01', '2027-01-01'],
])('setting %s to %s gives %s to %s', (boundKey, date, startDate, endDate) => {
  const range = {startDate: '2027-01-10', endDate: '2027-01-20'};

  expect(changeRangeBound(range, boundKey, date)).toEqual({startDate, endDate});
});
