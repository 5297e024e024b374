import {create} from 'apisauce';

import {ApiError} from '../../utils/ApiError';

const TIMEOUT_MS = 15000;

/** A request for a file gets its error body as bytes. */
function readErrorBody({data, headers}) {
  if (!headers['content-type']?.includes('json')) {
    return {code: 'unexpected_response'};
  }
  return data instanceof ArrayBuffer
    ? JSON.parse(new TextDecoder().decode(data))
    : data;
}

function toApiError(response, signal) {
  if (signal?.aborted) {
    return new ApiError({code: 'aborted'});
  }
  if (!response.status) {
    return new ApiError({code: 'no_response'});
  }
  return new ApiError({...readErrorBody(response), status: response.status});
}

/**
 * Returns `sendRequest(config)`, which takes an axios request configuration and
 * resolves with the response body or rejects with an `ApiError`.
 */
export function createTransport(baseUrl) {
  const client = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    // axios sets the type of a JSON body; a request without a body must have none.
    headers: {'Content-Type': undefined},
    paramsSerializer: {indexes: null},
  });

  return async function sendRequest(config) {
    const response = await client.any(config);
    if (!response.ok || config.signal?.aborted) {
      throw toApiError(response, config.signal);
    }
    return response.data;
  };
}
