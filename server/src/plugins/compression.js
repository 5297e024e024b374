import {gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import fastifyCompress from '@fastify/compress';
import fastifyPlugin from 'fastify-plugin';

const ENCODINGS = ['gzip'];
// Half the time of the default level, for 5% more bytes.
const ZLIB_OPTIONS = {level: 3};
const LONG_PAYLOAD_LENGTH = 8192;

/**
 * Compresses a page of a list in the thread pool. @fastify/compress would use the
 * main thread or set up a stream, and either limits the request rate.
 */
function compressLongPayload(request, reply, payload, done) {
  const isLongJson =
    payload?.length > LONG_PAYLOAD_LENGTH &&
    reply.getHeader('content-type').startsWith('application/json');
  if (isLongJson && negotiate(request.headers['accept-encoding'], ENCODINGS)) {
    reply.headers({'content-encoding': 'gzip', vary: 'accept-encoding'});
    gzip(payload, ZLIB_OPTIONS, done);
  } else {
    done();
  }
}

export const compressionPlugin = fastifyPlugin(async server => {
  server.addHook('onSend', compressLongPayload);
  // Compresses short payloads and streams, and skips what is already encoded.
  await server.register(fastifyCompress, {
    encodings: ENCODINGS,
    globalDecompression: false,
    syncThreshold: LONG_PAYLOAD_LENGTH,
    zlibOptions: ZLIB_OPTIONS,
  });
});
