import {readFile} from 'node:fs/promises';
import {isLoopbackHost} from './is-loopback-host.js';

/**
 * Resolves with the HTTPS options, or with null where plain HTTP never leaves
 * the machine or reaches only the named TLS proxy.
 */
export async function readTlsOptions(config) {
  const {HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY} = config;
  if (TLS_CERT_FILE && TLS_KEY_FILE) {
    return {
      cert: await readFile(TLS_CERT_FILE),
      key: await readFile(TLS_KEY_FILE),
    };
  }
  if (TLS_CERT_FILE || TLS_KEY_FILE) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  if (!isLoopbackHost(HOST) && !TRUST_PROXY) {
    throw new Error(
      `HOST ${HOST} is not a loopback address; set TLS_CERT_FILE and TLS_KEY_FILE, or name the TLS proxy in TRUST_PROXY`,
    );
  }
  return null;
}
