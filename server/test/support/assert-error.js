import assert from 'node:assert/strict';

export function assertError(response, status, code) {
  assert.deepEqual(
    {status: response.status, code: response.body.code},
    {status, code},
  );
}

export function assertInvalidFields(response, fieldNames) {
  assertError(response, 400, 'validation_failed');
  assert.deepEqual(Object.keys(response.body.details.fields), fieldNames);
}
