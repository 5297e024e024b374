import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/**
 * Starts a loopback TCP proxy to the server of `databaseUrl`, and resolves with
 * the `databaseUrl` that goes through it and the faults that it can inject.
 */
export async function startDatabaseProxy(testContext, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const sockets = new Set();
  let handleConnection = forwardConnection;

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    return socket.on('close', () => sockets.delete(socket));
  }

  function forwardConnection(socket) {
    const targetSocket = trackSocket(connect(target));
    socket.on('close', () => targetSocket.destroy());
    socket.setNoDelay().pipe(targetSocket.setNoDelay()).pipe(socket);
  }

  /** Resets every connection, and each new one until `restoreConnections`. */
  function cutConnections() {
    handleConnection = socket => socket.resetAndDestroy();
    sockets.forEach(socket => socket.destroy());
  }

  /** Discards all traffic. The connections that exist stay silent after `restoreConnections`. */
  function hangConnections() {
    handleConnection = socket => socket.unpipe().resume();
    sockets.forEach(handleConnection);
  }

  function restoreConnections() {
    handleConnection = forwardConnection;
  }

  const proxy = createServer(socket => handleConnection(trackSocket(socket)));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    cutConnections();
    proxy.close();
  });
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    cutConnections,
    hangConnections,
    restoreConnections,
  };
}
