import {test as baseTest, expect} from '@playwright/test';
import {createApiClient} from '../../dev/testing/createApiClient';
import {spawnTestServer} from '../../dev/testing/spawnTestServer';
import {captureScreenshots} from './captureScreenshots';
import {createDeviceControls} from './createDeviceControls';
import {monitorPage} from './monitorPage';

async function getDemoPassword(server, username) {
  const logins = await createApiClient(server.url).get('/dev/logins');
  const login = logins.find(candidate => candidate.username === username);
  if (!login) {
    const usernames = logins.map(candidate => candidate.username).join(', ');
    throw new Error(`username "${username}" is not one of: ${usernames}`);
  }
  return login.password;
}

export const test = baseTest.extend({
  /** Matches the errors that a test causes on purpose. */
  expectedErrorPattern: [null, {option: true}],

  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const server = await spawnTestServer({hasDemoData: true});
    await provide(server);
    await server.stop();
  },

  /** The preview, open at the sign-in screen of this test's own server. */
  async page({page, server, expectedErrorPattern}, provide) {
    const violations = await monitorPage(page, server.url);
    // Metro's sockets get a silent peer, so that an edit cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const query = new URLSearchParams({apiBaseUrl: server.url, systemBars: 1});
    await createDeviceControls(page).launchApp(
      `${process.env.PREVIEW_URL}/?${query}`,
    );
    await provide(page);
    await page.goto('about:blank');
    expect(
      violations.filter(text => !expectedErrorPattern?.test(text)),
    ).toEqual([]);
  },

  device: ({page}, provide) => provide(createDeviceControls(page)),

  /** `signIn(username, password?)` submits the sign-in form and waits until it closes. */
  signIn: ({page, server}, provide) =>
    provide(async (username, password) => {
      const usernameField = page.getByLabel('Username', {exact: true});
      await usernameField.fill(username);
      await page
        .getByLabel('Password', {exact: true})
        .fill(password ?? (await getDemoPassword(server, username)));
      await page.getByRole('button', {name: 'Sign in', exact: true}).click();
      await expect(usernameField).toBeHidden();
    }),

  /** `signInToApi(username, password?)` resolves to an API client of that user. */
  signInToApi: ({server}, provide) =>
    provide(async (username, password) => {
      const {accessToken} = await createApiClient(server.url).post(
        '/auth/login',
        {
          username,
          password: password ?? (await getDemoPassword(server, username)),
        },
      );
      return createApiClient(server.url, accessToken);
    }),

  captureScreenshot: ({page, device}, provide) =>
    provide(name => captureScreenshots({page, device, name})),
});

export {expect};
