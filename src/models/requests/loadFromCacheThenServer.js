/**
 * Reads both sources at once. The cached result is reported unless the server's
 * arrives first; the server's then replaces it. Either reader may be absent.
 * Rejects with the server's error, after the cached result has been reported.
 *
 * @param {(result: unknown, source: 'cache' | 'server') => void} onResult
 */
export async function loadFromCacheThenServer(
  {readCache, readServer},
  onResult,
) {
  let hasServerResult = false;

  async function loadFromCache() {
    const result = await readCache();
    if (!hasServerResult) {
      onResult(result, 'cache');
    }
  }

  async function loadFromServer() {
    const result = await readServer();
    hasServerResult = true;
    onResult(result, 'server');
  }

  const [cacheRead, serverRead] = await Promise.allSettled([
    readCache && loadFromCache(),
    readServer && loadFromServer(),
  ]);
  const lastRead = readServer ? serverRead : cacheRead;
  if (lastRead.status === 'rejected') {
    throw lastRead.reason;
  }
}
