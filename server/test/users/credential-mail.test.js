import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startMailInbox} from '../../dev/start-mail-inbox.js';
import {createMailer} from '../../src/create-mailer.js';
import {
  addUser,
  buildNewUser,
  createAccountHelpers,
} from '../support/accounts.js';
import {startFailingService} from '../support/start-failing-service.js';
import {startTestServer} from '../support/start-test-server.js';

const MAIL_FROM = 'cratelane@example.com';
const email = 'lena@example.com';

const inbox = await startMailInbox();
after(inbox.close);
const testServer = await startTestServer({mailer: inbox.mailer});
const {admin} = testServer;
const {postLogin} = createAccountHelpers(testServer);

function readMailedPassword() {
  return inbox.messages.at(-1).text.match(/Temporary password: (\S+)/)[1];
}

test('a mailed password is withheld from the admin', async () => {
  const user = await addUser(admin, {email});

  assert.deepEqual(
    [user.credentialDelivery, user.temporaryPassword],
    ['mailed', null],
  );
});

test("the mail goes to the user's address with a password that signs in", async () => {
  const {username} = await addUser(admin, {email});

  assert.equal(inbox.messages.at(-1).to, `"Lena Fischer" <${email}>`);
  assert.equal((await postLogin(username, readMailedPassword())).status, 200);
});

test('the HTML part carries the same password', async () => {
  await addUser(admin, {email});

  assert.ok(inbox.messages.at(-1).html.includes(`>${readMailedPassword()}<`));
});

test('a reset mails the new password', async () => {
  const {id, username} = await addUser(admin, {email});

  await admin.post(`/users/${id}/reset-password`);

  assert.equal((await postLogin(username, readMailedPassword())).status, 200);
});

test('names stay text in the HTML part', async () => {
  await admin.patch('/settings', {organizationName: '<u>Fish & Co</u>'});

  await addUser(admin, {
    email,
    displayName: '<b>Lena</b>',
    username: '<i>lena</i>',
  });

  const {html} = inbox.messages.at(-1);
  assert.doesNotMatch(html, /<[biu]>/);
  assert.match(html, /&lt;b&gt;Lena.+Fish &amp; Co.+&lt;i&gt;lena/s);
});

test('a name with a line break and an address adds no recipient', async () => {
  await addUser(admin, {
    email,
    displayName: 'Lena\r\nTo: <other@example.com>,',
  });

  assert.match(inbox.messages.at(-1).to, /^"[^"]+" <lena@example\.com>$/);
});

test('a replayed create sends no second mail', async () => {
  const newUser = buildNewUser({email});
  const headers = {'idempotency-key': 'replayed'};
  await admin.post('/users', newUser, headers);
  const messageCount = inbox.messages.length;

  await admin.post('/users', newUser, headers);

  assert.equal(inbox.messages.length, messageCount);
});

async function assertShownToAdmin(server, fields, expectedDelivery) {
  const user = await addUser(server.admin, fields);

  assert.equal(user.credentialDelivery, expectedDelivery);
  const response = await createAccountHelpers(server).postLogin(
    user.username,
    user.temporaryPassword,
  );
  assert.equal(response.status, 200);
}

test('without an address the admin receives the password', async () => {
  await assertShownToAdmin(testServer, {email: null}, 'no_address');
});

test('without an SMTP server the admin receives the password', async testContext => {
  await assertShownToAdmin(
    await startTestServer({testContext}),
    {email},
    'no_smtp',
  );
});

test('after a failed send the admin receives the password', async testContext => {
  const SMTP_URL = `smtp://${await startFailingService(testContext)}`;
  const failingServer = await startTestServer({
    testContext,
    mailer: createMailer({SMTP_URL, MAIL_FROM}),
    config: {LOG_LEVEL: 'silent'},
  });

  await assertShownToAdmin(failingServer, {email}, 'send_failed');
});

test('a mailer for a host that is not loopback requires TLS', () => {
  const mailer = createMailer({SMTP_URL: 'smtp://mail.invalid:587', MAIL_FROM});

  assert.equal(mailer.options.requireTLS, true);
});
