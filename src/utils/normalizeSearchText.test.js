import sharedCases from '../../server/test/shared-cases/search-normalization.json';
import {normalizeSearchText, splitSearchWords} from './normalizeSearchText';

test.each(sharedCases)(
  'normalizes "$input" as the server does',
  ({input, expected}) => {
    expect(normalizeSearchText(input)).toBe(expected);
  },
);

test('splits a search on any white space', () => {
  expect(splitSearchWords(' Blue\u00a0 Café\t')).toEqual(['blue', 'cafe']);
});
