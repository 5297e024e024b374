import noop from 'lodash/noop';

import {createApi} from './api/createApi';
import {createHttpClient} from './api/createHttpClient';
import {createTransport} from './api/createTransport';
import {createCache} from './offline/createCache';
import {createCaptureQueue} from './offline/createCaptureQueue';
import {createPullers} from './offline/createPullers';
import {createTokenVault} from './session/createTokenVault';

/** Builds the environment of `ApplicationStore`. */
export function createServices({apiBaseUrl, adapters}) {
  const sendRequest = createTransport(apiBaseUrl);
  const publicApi = createApi(sendRequest);
  const tokenVault = createTokenVault(adapters);
  const cache = createCache(adapters.cacheDatabase);
  const captureQueue = createCaptureQueue(adapters.cacheDatabase);

  /** Builds the environment of one `SessionStore`. `listeners` go to its HTTP client. */
  function createSessionServices(tokens, listeners) {
    const httpClient = createHttpClient({
      sendRequest,
      tokens,
      storeTokens: tokenVault.writeTokens,
      ...listeners,
    });
    const api = createApi(httpClient.sendRequest);

    // The session's own client is closed by then. This one stores no token, and
    // a failure is ignored because signing out works offline.
    function revokeSession() {
      const client = createHttpClient({
        sendRequest,
        tokens: httpClient.getTokens(),
      });
      return createApi(client.sendRequest).auth.signOut().catch(noop);
    }

    return {
      adapters,
      api,
      publicApi,
      cache,
      captureQueue,
      createAbortableApi: signal => createApi(httpClient.sendRequest, signal),
      createPullers: getContext => createPullers({api, cache}, getContext),
      abortReads: httpClient.abortReads,
      closeHttpClient: httpClient.close,
      revokeSession,
    };
  }

  return {
    adapters,
    cache,
    createSessionServices,

    /** Resolves with the stored tokens; they pass on to `createSessionServices`. */
    readTokens: tokenVault.readTokens,

    async issueTokens(credentials) {
      const tokens = await publicApi.auth.signIn(credentials);
      // An interrupted sign-out may have left another user's rows.
      await cache.deleteAll();
      await tokenVault.writeTokens(tokens);
      return tokens;
    },

    /** One deletion that fails does not stop the others. */
    deleteSessionData: () =>
      Promise.allSettled([
        tokenVault.clearTokens(),
        cache.deleteAll(),
        adapters.fileTransfer.deleteTemporaryFiles(),
      ]),
  };
}
