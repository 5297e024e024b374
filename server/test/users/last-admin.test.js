import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {assertError} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const RACE_ROUND_COUNT = 10;

const {database, signInUser} = await startTestServer();

/** Disables the existing users, and returns clients for `adminCount` new admins. */
async function replaceAdmins(adminCount) {
  await database.execute(sql`UPDATE users SET active = false`);
  return Promise.all(
    Array.from({length: adminCount}, () => signInUser({role: 'admin'})),
  );
}

for (const [action, removeAdmin] of Object.entries({
  demoted: (client, {id}) => client.patch(`/users/${id}`, {role: 'user'}),
  disabled: (client, {id}) => client.patch(`/users/${id}`, {active: false}),
  deleted: (client, {id}) => client.delete(`/users/${id}`),
})) {
  test(`the last active admin cannot be ${action}`, async () => {
    const [admin] = await replaceAdmins(1);

    assertError(
      await removeAdmin(admin, admin.user),
      409,
      'active_admin_required',
    );
    assert.equal((await admin.get('/me')).body.role, 'admin');
  });

  test(`one admin remains when two are ${action} by each other at once`, async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const [firstAdmin, secondAdmin] = await replaceAdmins(2);

      await Promise.all([
        removeAdmin(firstAdmin, secondAdmin.user),
        removeAdmin(secondAdmin, firstAdmin.user),
      ]);

      const admins = await database.queryRows(
        sql`SELECT id FROM users WHERE role = 'admin' AND active`,
      );
      assert.equal(admins.length, 1);
    }
  });
}
