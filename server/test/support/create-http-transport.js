import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {gunzipSync} from 'node:zlib';

/**
 * Offers the `inject` of a Fastify server over a real connection, so that
 * `createTestClient` also works with a server process.
 *
 * @param {object} [tlsOptions] For an HTTPS `baseUrl`, such as `{ca}`.
 */
export function createHttpTransport(baseUrl, tlsOptions) {
  const protocol = baseUrl.startsWith('https:') ? https : http;
  const agent = new protocol.Agent({keepAlive: true, ...tlsOptions});

  async function inject({method = 'GET', url, query, headers, body}) {
    const queryText = query ? `?${new URLSearchParams(query)}` : '';
    const isFile = Buffer.isBuffer(body);
    const request = protocol.request(`${baseUrl}${url}${queryText}`, {
      method,
      agent,
      headers: {
        'accept-encoding': 'gzip',
        'content-type': isFile
          ? 'application/octet-stream'
          : 'application/json',
        ...headers,
      },
    });
    request.end(isFile ? body : JSON.stringify(body));
    const [response] = await once(request, 'response');
    const rawPayload = Buffer.concat(await response.toArray());
    const isCompressed = response.headers['content-encoding'] === 'gzip';
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      rawPayload,
      json: () =>
        JSON.parse(isCompressed ? gunzipSync(rawPayload) : rawPayload),
    };
  }

  return {inject};
}
