import fc from 'fast-check';

import sharedCases from '../../server/test/shared-cases/prices.json';
import {FIELD_LIMITS} from '../constants/fieldLimits';
import {formatCents} from './formatCents';
import {parsePriceCents} from './parsePriceCents';

test.each(sharedCases)('parses "$input"', ({input, ...expected}) => {
  expect(parsePriceCents(input)).toEqual(expected);
});

test('reads every formatted price back as the same cents', () => {
  fc.assert(
    fc.property(fc.nat(FIELD_LIMITS.priceCents), cents => {
      expect(parsePriceCents(formatCents(cents, 'USD'))).toEqual({cents});
    }),
    {seed: 1, numRuns: 1000},
  );
});
