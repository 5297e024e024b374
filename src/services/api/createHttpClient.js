import noop from 'lodash/noop';

import {ApiError} from '../../utils/ApiError';

const SESSION_END_CODES = ['account_disabled', 'invalid_refresh_token'];

/**
 * The HTTP client of one session. It holds the tokens, renews them on a 401 and
 * retries once. After `close`, no request resolves and no callback is called.
 *
 * @param {object} options
 * @param {Function} options.sendRequest From `createTransport`.
 * @param {{accessToken: string, refreshToken: string}} options.tokens
 * @param {(tokens: object) => Promise<void>} [options.storeTokens]
 * @param {(code: string) => void} [options.onSessionEnded]
 * @param {() => void} [options.onForbidden]
 * @param {() => void} [options.onUnreachable]
 */
export function createHttpClient({
  sendRequest,
  tokens: initialTokens,
  storeTokens = noop,
  onSessionEnded = noop,
  onForbidden = noop,
  onUnreachable = noop,
}) {
  const pendingRequests = new Set();
  let tokens = initialTokens;
  let pendingRotation = null;
  let isClosed = false;

  function throwIfAborted(signal) {
    if (isClosed || signal?.aborted) {
      throw new ApiError({code: 'aborted'});
    }
  }

  async function sendAbortable(config) {
    throwIfAborted(config.signal);
    const controller = new AbortController();
    const request = {method: config.method, abort: () => controller.abort()};
    pendingRequests.add(request);
    config.signal?.addEventListener('abort', request.abort);
    try {
      const body = await sendRequest({...config, signal: controller.signal});
      throwIfAborted(controller.signal);
      return body;
    } finally {
      pendingRequests.delete(request);
      config.signal?.removeEventListener('abort', request.abort);
    }
  }

  function sendWithToken(config) {
    const authorization = `Bearer ${tokens.accessToken}`;
    return sendAbortable({
      ...config,
      headers: {...config.headers, authorization},
    });
  }

  async function rotateTokens() {
    const newTokens = await sendAbortable({
      method: 'post',
      url: '/auth/refresh',
      data: {refreshToken: tokens.refreshToken},
    });
    // The pair is stored before it is used: using it retires the previous one.
    await storeTokens(newTokens);
    tokens = newTokens;
  }

  async function sendWithRenewal(config) {
    const sentTokens = tokens;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (error.status !== 401 || error.code === 'invalid_credentials') {
        throw error;
      }
    }
    if (tokens === sentTokens) {
      pendingRotation ??= rotateTokens().finally(() => {
        pendingRotation = null;
      });
    }
    // Tokens newer than `sentTokens` may have expired too, and be in rotation.
    await pendingRotation;
    return sendWithToken(config);
  }

  function reportFailure(error) {
    if (SESSION_END_CODES.includes(error.code)) {
      onSessionEnded(error.code);
    } else if (error.code === 'forbidden') {
      onForbidden();
    } else if (error.isUnreachable) {
      onUnreachable();
    }
  }

  return {
    getTokens: () => tokens,

    async sendRequest(config) {
      try {
        return await sendWithRenewal(config);
      } catch (error) {
        if (!isClosed) {
          reportFailure(error);
        }
        throw error;
      }
    },

    abortReads() {
      [...pendingRequests]
        .filter(request => request.method === 'get')
        .forEach(request => request.abort());
    },

    close() {
      isClosed = true;
      pendingRequests.forEach(request => request.abort());
    },
  };
}
