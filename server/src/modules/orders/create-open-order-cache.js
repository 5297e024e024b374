import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import pLimit from 'p-limit';
import {
  listFingerprintedOrders,
  listOpenOrderFingerprints,
} from './open-repository.js';

const compress = promisify(gzip);
// Each chunk of output waits for a turn of the event loop.
const GZIP_OPTIONS = {chunkSize: 1024 * 1024};

const BODY_START = Buffer.from('{"items":[');
const BODY_END = Buffer.from(']}');
const SEPARATOR = Buffer.from(',');

async function buildBody(entries) {
  const items = entries.flatMap(entry => [SEPARATOR, entry.json]).slice(1);
  const json = Buffer.concat([BODY_START, ...items, BODY_END]);
  return {json, gzippedJson: await compress(json, GZIP_OPTIONS)};
}

/**
 * Builds the response of GET /orders/open, which is megabytes long and which a
 * phone downloads after each of its writes. Only the orders whose fingerprint
 * changed are read and serialized again. Every call checks the fingerprints in
 * the database, so it also sees the writes of other server processes.
 *
 * @param {(order: object) => string} serializeOrder
 */
export function createOpenOrderCache(database, serializeOrder) {
  const runSerially = pLimit(1);
  let entriesById = new Map();
  let body = null;
  let queuedRefresh = null;

  async function readEntries(ids) {
    const orders = await listFingerprintedOrders(database, ids);
    return new Map(
      orders.map(order => [
        order.id,
        {
          id: order.id,
          fingerprint: order.fingerprint,
          json: Buffer.from(serializeOrder(order)),
        },
      ]),
    );
  }

  async function refreshBody() {
    // A later call must see later writes, so it cannot share this refresh.
    queuedRefresh = null;
    const rows = await listOpenOrderFingerprints(database);
    const isCached = ({id, fingerprint}) =>
      entriesById.get(id)?.fingerprint === fingerprint;
    const changedIds = rows.filter(row => !isCached(row)).map(row => row.id);
    if (body && changedIds.length === 0 && rows.length === entriesById.size) {
      return body;
    }

    const changedEntries = await readEntries(changedIds);
    // An order has no entry if it was deleted or archived between the two queries.
    const entries = rows
      .map(row => (isCached(row) ? entriesById : changedEntries).get(row.id))
      .filter(Boolean);
    body = await buildBody(entries);
    entriesById = new Map(entries.map(entry => [entry.id, entry]));
    return body;
  }

  return {
    /** Resolves with `{json, gzippedJson}`. Calls that wait together share one refresh. */
    readBody: () => (queuedRefresh ??= runSerially(refreshBody)),
  };
}
