import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';

const REMOVED_HEADERS = [
  'content-encoding',
  'content-length',
  'transfer-encoding',
];

async function forwardRequest(targetUrl, request, body) {
  const {host, connection, ...headers} = request.headers;
  const response = await fetch(`${targetUrl}${request.url}`, {
    method: request.method,
    headers,
    body: body.length > 0 ? body : undefined,
  });
  return {
    status: response.status,
    headers: [...response.headers].filter(
      ([name]) => !REMOVED_HEADERS.includes(name),
    ),
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * The network between the app and the server, on loopback. A `pattern` is a
 * prefix of "METHOD /path?query"; a rule applies to the next `count` matches.
 */
export async function startNetworkProxy(targetUrl) {
  const requestLines = [];
  let rules = [];

  function takeRule(requestLine) {
    const rule = rules.find(
      ({pattern, count}) => count > 0 && requestLine.startsWith(pattern),
    );
    if (rule) {
      rule.count -= 1;
    }
    return rule;
  }

  /** `respond(forward)` resolves with a response, or with null to drop the connection. */
  function addRule(pattern, count, respond) {
    const rule = {pattern, count, respond};
    rules.unshift(rule);
    return () => {
      rule.count = 0;
    };
  }

  async function relayRequest(request, response) {
    const requestLine = `${request.method} ${request.url}`;
    requestLines.push(requestLine);
    const rule = takeRule(requestLine);
    const body = await buffer(request);
    const forward = () => forwardRequest(targetUrl, request, body);
    const result = await (rule ? rule.respond(forward) : forward());
    if (result) {
      response
        .writeHead(result.status, Object.fromEntries(result.headers))
        .end(result.body);
    } else {
      response.destroy();
    }
  }

  const server = http.createServer((request, response) =>
    relayRequest(request, response).catch(() => response.destroy()),
  );
  // The client closes idle connections. Closing them here could race with a request.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  // Each method that adds a rule returns a function that lifts it.
  return {
    url: `http://127.0.0.1:${server.address().port}`,

    listRequests: (pattern = '') =>
      requestLines.filter(line => line.startsWith(pattern)),

    disconnect: (pattern = '') => addRule(pattern, Infinity, () => null),

    respondWithStatus: (pattern, status, count = Infinity) =>
      addRule(pattern, count, () => ({status, headers: [], body: ''})),

    respondWithError: (pattern, status, error) =>
      addRule(pattern, Infinity, () => ({
        status,
        headers: [['content-type', 'application/json']],
        body: JSON.stringify(error),
      })),

    /** The server handles the request, but the app gets no response. */
    dropResponses: (pattern, count = 1) =>
      addRule(pattern, count, forward => forward().then(() => null)),

    /** The server handles the request; the response waits until the rule is lifted. */
    holdResponses(pattern, count = Infinity) {
      let release;
      const released = new Promise(resolve => {
        release = resolve;
      });
      const liftRule = addRule(pattern, count, async forward => {
        const response = await forward();
        await released;
        return response;
      });
      return () => {
        liftRule();
        release();
      };
    },

    reset() {
      rules = [];
      requestLines.length = 0;
    },

    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
