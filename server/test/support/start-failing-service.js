import {once} from 'node:events';
import {createServer} from 'node:net';

/** Resolves with the `host:port` of a loopback service that drops every connection. */
export async function startFailingService(testContext) {
  const service = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  testContext.after(() => service.close());
  await once(service, 'listening');
  return `127.0.0.1:${service.address().port}`;
}
