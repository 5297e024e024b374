import timeZones from '@vvo/tzdb/raw-time-zones.json';
import {currencies} from 'countries-list/currencies';
import once from 'lodash/once';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import {strings} from '../../constants/strings';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../utils/normalizeSearchText';

/** @typedef {{value: string, label: string, support: string, searchText: string}} Option */

export const DEFAULT_TIME_ZONE = 'UTC';

// The other ISO 4217 codes that start with X are metals and accounting units.
const MULTINATIONAL_CURRENCY_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

function createOption(value, label, support, aliases = []) {
  const words = [value, label, support, ...aliases].join(' ');
  return {value, label, support, searchText: normalizeSearchText(words)};
}

function isInCirculation([code, {withdrawn}]) {
  return (
    !withdrawn &&
    (!code.startsWith('X') || MULTINATIONAL_CURRENCY_CODES.includes(code))
  );
}

/** @type {() => Option[]} */
export const listCurrencyOptions = once(() =>
  sortBy(
    Object.entries(currencies)
      .filter(isInCirculation)
      .map(([code, {name}]) => createOption(code, name, code)),
    option => normalizeSearchText(option.label),
  ),
);

/** @type {() => Option[]} Ordered from west to east. */
export const listTimeZoneOptions = once(() => [
  ...timeZones.map(({name, alternativeName, countryName, mainCities, group}) =>
    createOption(
      name,
      alternativeName,
      `${countryName} · ${mainCities.join(', ')}`,
      group,
    ),
  ),
  createOption(
    DEFAULT_TIME_ZONE,
    strings.settings.organization.universalTime,
    DEFAULT_TIME_ZONE,
  ),
]);

/** Returns the options that hold every word of `searchText`, the selected one first. */
export function filterOptions(options, searchText, selectedValue) {
  const words = splitSearchWords(searchText);
  const matches = options.filter(option =>
    words.every(word => option.searchText.includes(word)),
  );
  return partition(matches, {value: selectedValue}).flat();
}

/** Also finds a zone by an older or equivalent name, such as Asia/Calcutta. */
export function findTimeZone(name) {
  return (
    timeZones.find(zone => zone.name === name) ??
    timeZones.find(zone => zone.group.includes(name))
  );
}

/** 'America/Los_Angeles' becomes "Pacific Time". An unlisted name stays as it is. */
export function formatTimeZone(name) {
  return findTimeZone(name)?.alternativeName ?? name;
}

/** 'America/Los_Angeles' becomes "Pacific Time · United States". */
export function formatTimeZoneWithCountry(name) {
  const zone = findTimeZone(name);
  return zone ? `${zone.alternativeName} · ${zone.countryName}` : name;
}

/** 'USD' becomes "US Dollar · USD". */
export function formatCurrencyName(code) {
  return currencies[code] ? `${currencies[code].name} · ${code}` : code;
}
