import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {addBuyer} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, server} = await startTestServer();

for (let index = 0; index < 10; index++) {
  await addBuyer(admin, {
    name: `Café ${index}`,
    notes: `é${randomBytes(999).toString('hex')}`,
  });
}

function sendRequest(url, acceptEncoding) {
  return server.inject({
    url,
    headers: {
      authorization: `Bearer ${admin.getAccessToken()}`,
      'accept-encoding': acceptEncoding,
    },
  });
}

for (const [description, url] of [
  ['a short list', '/buyers?limit=1'],
  ['a long list', '/buyers'],
  ['a CSV export', '/buyers/export?format=csv'],
]) {
  test(`${description} is compressed once for a client that accepts gzip`, async () => {
    const plainResponse = await sendRequest(url, 'identity');

    const {headers, rawPayload} = await sendRequest(url, 'br, gzip');

    assert.equal(headers['content-encoding'], 'gzip');
    assert.deepEqual(gunzipSync(rawPayload), plainResponse.rawPayload);
  });
}

test('a long list is not compressed for a client that refuses gzip', async () => {
  const response = await sendRequest('/buyers', 'br, gzip;q=0');

  assert.equal(response.json().items.length, 10);
});

test('an XLSX export is not compressed again', async () => {
  const {headers} = await sendRequest('/buyers/export?format=xlsx', 'gzip');

  assert.equal(headers['content-encoding'], undefined);
});
