import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addUser} from '../support/accounts.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin} = await startTestServer();
await addUser(admin, {displayName: 'Zoë Brandt', username: 'zb'});
await addUser(admin, {displayName: 'marco Reyes', username: 'van.three'});
await addUser(admin, {
  displayName: 'Émile Reyes',
  username: 'er',
  active: false,
});

async function listNames(query) {
  const {body} = await admin.get('/users', query);
  return body.items.map(user => user.displayName);
}

test('users are sorted by name, ignoring case and accents', async () => {
  assert.deepEqual(await listNames(), [
    'Émile Reyes',
    'marco Reyes',
    'Test admin',
    'Zoë Brandt',
  ]);
});

test('the cursor continues after the previous page', async () => {
  const {body} = await admin.get('/users', {limit: 2});

  assert.deepEqual(await listNames({cursor: body.nextCursor}), [
    'Test admin',
    'Zoë Brandt',
  ]);
});

for (const [description, query, expectedNames] of [
  [
    'search matches words in any order without accents',
    {q: 'brandt ZOE'},
    ['Zoë Brandt'],
  ],
  ['search matches the username', {q: 'van.th'}, ['marco Reyes']],
  ['search treats a wildcard as text', {q: '%'}, []],
  ['active=false lists the disabled users', {active: false}, ['Émile Reyes']],
  [
    'active=true combines with search',
    {q: 'reyes', active: true},
    ['marco Reyes'],
  ],
]) {
  test(description, async () => {
    assert.deepEqual(await listNames(query), expectedNames);
  });
}

test('the counts ignore the filter and the page size', async () => {
  const {body} = await admin.get('/users', {active: false, limit: 1});

  assert.deepEqual([body.activeCount, body.disabledCount], [3, 1]);
});

test('the counts follow the search', async () => {
  const {body} = await admin.get('/users', {q: 'reyes'});

  assert.deepEqual([body.activeCount, body.disabledCount], [1, 1]);
});
