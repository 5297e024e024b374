import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createUnstartedServer} from '../support/create-unstarted-server.js';

for (const [description, config] of [
  ['no access', undefined],
  ['an empty list of keys', {access: []}],
  ['an unknown key', {access: ['orders.all']}],
  ['an unknown access level', {access: 'everyone'}],
]) {
  test(`the server does not start when an endpoint declares ${description}`, async testContext => {
    const server = createUnstartedServer(testContext);

    server.register(async scope => {
      scope.get('/reports', {config}, () => []);
    });

    await assert.rejects(
      server.ready(),
      /GET \/reports must set config.access/,
    );
  });
}
