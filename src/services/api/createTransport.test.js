import {once} from 'node:events';
import http from 'node:http';

import {createTransport} from './createTransport';

let server;

async function connectToServer(handleRequest) {
  server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createTransport(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a timeout counts as an unreachable server', async () => {
  const sendRequest = await connectToServer(() => {});

  await expect(sendRequest({url: '/me', timeout: 20})).rejects.toMatchObject({
    code: 'no_response',
    isUnreachable: true,
  });
});

test('an aborted request does not count as an unreachable server', async () => {
  const controller = new AbortController();
  const sendRequest = await connectToServer(() => controller.abort());

  await expect(
    sendRequest({url: '/me', signal: controller.signal}),
  ).rejects.toMatchObject({code: 'aborted', isUnreachable: false});
});

test("a proxy's error page keeps its status and has no server code", async () => {
  const sendRequest = await connectToServer((request, response) =>
    response.writeHead(502, {'content-type': 'text/html'}).end('<h1>502</h1>'),
  );

  await expect(sendRequest({url: '/me'})).rejects.toMatchObject({
    status: 502,
    code: 'unexpected_response',
  });
});
