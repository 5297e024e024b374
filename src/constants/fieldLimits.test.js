import sharedLimits from '../../server/test/shared-cases/field-limits.json';
import {FIELD_LIMITS} from './fieldLimits';

test('the field limits equal those that the server is tested against', () => {
  expect(FIELD_LIMITS).toEqual(sharedLimits);
});
