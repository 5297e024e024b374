import {ApiError} from '../../utils/ApiError';
import {createHttpClient} from './createHttpClient';

const EXPIRED_TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};
const RENEWED_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

const rejectWith = fields => () => Promise.reject(new ApiError(fields));

/** A client whose access token has expired. `respond` answers authorized requests. */
function createExpiredClient({
  refresh = async () => RENEWED_TOKENS,
  respond = async ({url}) => url,
  storeTokens = async () => {},
} = {}) {
  const mocks = {
    refresh: jest.fn(refresh),
    respond: jest.fn(respond),
    storeTokens: jest.fn(storeTokens),
    onSessionEnded: jest.fn(),
    onForbidden: jest.fn(),
    onUnreachable: jest.fn(),
  };

  async function sendRequest(config) {
    if (config.url === '/auth/refresh') {
      return mocks.refresh(config);
    }
    if (config.headers.authorization !== 'Bearer access-2') {
      throw new ApiError({status: 401, code: 'invalid_access_token'});
    }
    return mocks.respond(config);
  }

  const client = createHttpClient({
    ...mocks,
    sendRequest,
    tokens: EXPIRED_TOKENS,
  });
  const sendGet = (url = '/me') => client.sendRequest({method: 'get', url});
  return {...mocks, client, sendGet};
}

test('five simultaneous 401s cause one refresh and five successful retries', async () => {
  const {sendGet, refresh} = createExpiredClient();
  const urls = ['/1', '/2', '/3', '/4', '/5'];

  expect(await Promise.all(urls.map(url => sendGet(url)))).toEqual(urls);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a request is retried only once', async () => {
  const {sendGet, respond} = createExpiredClient({
    respond: rejectWith({status: 401, code: 'invalid_access_token'}),
  });

  await expect(sendGet()).rejects.toMatchObject({status: 401});
  expect(respond).toHaveBeenCalledTimes(1);
});

test('renewed tokens that could not be stored are not used', async () => {
  const {client, sendGet} = createExpiredClient({
    storeTokens: () => Promise.reject(new Error('keychain failure')),
  });

  await expect(sendGet()).rejects.toThrow('keychain failure');
  expect(client.getTokens()).toBe(EXPIRED_TOKENS);
});

test.each([
  ['a timeout', {code: 'no_response'}],
  ['a 503', {status: 503, code: 'database_unavailable'}],
  ['a 429', {status: 429, code: 'rate_limited'}],
  ["a proxy's 401", {status: 401, code: 'unexpected_response'}],
])('%s during a refresh keeps the tokens', async (_, failure) => {
  const {sendGet, refresh, onSessionEnded} = createExpiredClient();
  refresh.mockImplementationOnce(rejectWith(failure));

  await expect(sendGet()).rejects.toMatchObject(failure);
  await expect(sendGet()).resolves.toBe('/me');

  expect(refresh.mock.lastCall[0].data).toEqual({refreshToken: 'refresh-1'});
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test.each([
  {status: 401, code: 'invalid_refresh_token'},
  {status: 403, code: 'account_disabled'},
])('a refresh refused with $code ends the session', async failure => {
  const {sendGet, onSessionEnded} = createExpiredClient({
    refresh: rejectWith(failure),
  });

  await expect(sendGet()).rejects.toMatchObject(failure);
  expect(onSessionEnded).toHaveBeenCalledWith(failure.code);
});

test.each([
  ['forbidden', 1],
  ['not_route_driver', 0],
])('a 403 %s is reported %i times', async (code, callCount) => {
  const {sendGet, onForbidden} = createExpiredClient({
    respond: rejectWith({status: 403, code}),
  });

  await expect(sendGet()).rejects.toMatchObject({code});
  expect(onForbidden).toHaveBeenCalledTimes(callCount);
});

test('a refresh that completes as the client closes stores nothing', async () => {
  const {client, sendGet, storeTokens} = createExpiredClient({
    async refresh() {
      client.close();
      return RENEWED_TOKENS;
    },
  });

  await expect(sendGet()).rejects.toMatchObject({code: 'aborted'});
  expect(storeTokens).not.toHaveBeenCalled();
});

test('a response that arrives as the client closes is not delivered', async () => {
  const {client, sendGet} = createExpiredClient({
    respond: async () => client.close(),
  });

  await expect(sendGet()).rejects.toMatchObject({code: 'aborted'});
});
