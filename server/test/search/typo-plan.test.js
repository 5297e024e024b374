import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {
  searchBuyerOptions,
  searchBuyers,
} from '../../src/modules/buyers/search-buyers.js';
import {startTestServer} from '../support/start-test-server.js';

const {database} = await startTestServer();

// As an import leaves the table: without statistics, and with long pending lists.
await database.execute(sql`
  ALTER TABLE buyers SET (autovacuum_enabled = off);
  SET LOCAL gin_pending_list_limit = '3MB';
  INSERT INTO buyers (name, address, city)
  SELECT 'Rodríguez Market ' || number, '1 Main St', 'Fernhill'
  FROM generate_series(1, 500) AS number`);

/** Resolves with the query plan of the approximate search that `search` falls back on. */
async function explainTypoSearch(search) {
  const explainingDatabase = {
    ...database,
    runTransaction: operation =>
      database.runTransaction(transaction =>
        operation({
          ...transaction,
          queryRows: statement =>
            transaction.queryRows(sql`EXPLAIN ${statement}`),
        }),
      ),
  };
  const {items} = await search(explainingDatabase, {q: 'rodrigez', limit: 50});
  return items.flatMap(Object.values).join('\n');
}

for (const [search, indexName] of [
  [searchBuyers, 'buyers_search_text'],
  [searchBuyerOptions, 'buyers_option_search_text'],
]) {
  test(`a typo search uses ${indexName} right after an import`, async () => {
    assert.match(await explainTypoSearch(search), new RegExp(indexName));
  });
}
