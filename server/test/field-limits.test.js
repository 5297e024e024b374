import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FIELD_LIMITS} from '../src/field-limits.js';
import {readSharedCases} from './support/read-shared-cases.js';

test('the field limits equal those that the app is tested against', () => {
  assert.deepEqual(FIELD_LIMITS, readSharedCases('field-limits'));
});
