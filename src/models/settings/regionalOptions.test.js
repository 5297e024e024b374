import {
  filterOptions,
  findTimeZone,
  formatTimeZone,
  listCurrencyOptions,
  listTimeZoneOptions,
} from './regionalOptions';

function getValues(options) {
  return options.map(option => option.value);
}

test('lists only currencies in circulation', () => {
  const codes = getValues(listCurrencyOptions());

  expect(codes).toEqual(expect.arrayContaining(['USD', 'EUR', 'XOF']));
  expect(codes.filter(code => ['XAU', 'XTS', 'ANG'].includes(code))).toEqual(
    [],
  );
});

test('matches search words in any order, ignoring case and accents', () => {
  const options = filterOptions(listTimeZoneOptions(), 'BRAZIL sao paulo');

  expect(getValues(options)).toEqual(['America/Sao_Paulo']);
});

test('lists the selected option first', () => {
  expect(filterOptions(listCurrencyOptions(), '', 'USD')[0].value).toBe('USD');
});

test('finds a time zone by its former name', () => {
  expect(findTimeZone('Europe/Kiev').name).toBe('Europe/Kyiv');
});

test.each([
  ['America/Los_Angeles', 'Pacific Time'],
  ['UTC', 'UTC'],
])('formats the time zone %s as "%s"', (name, expected) => {
  expect(formatTimeZone(name)).toBe(expected);
});
