import {normalizeSearchText} from '../../utils/normalizeSearchText';
import {
  buildWordsCondition,
  joinConditions,
  queryPage,
} from './cacheStatements';
import {createFeedTable} from './createFeedTable';

function toRow(product) {
  return {
    id: product.id,
    search_name: normalizeSearchText(product.name),
    search_text: normalizeSearchText(`${product.name} ${product.productCode}`),
    active: product.active,
    record: product,
  };
}

export function createProductCache(database) {
  return {
    ...createFeedTable(database, 'products', toRow),

    listProducts({q = '', active, ...paging}) {
      const condition = joinConditions('AND', [
        buildWordsCondition('search_text', q),
        {sql: 'active = ?', params: [Number(active)]},
      ]);
      return queryPage(
        database,
        {
          tableName: 'products',
          column: 'record',
          condition,
          orderBy: 'search_name, id',
        },
        paging,
      );
    },

    countProducts: () =>
      database.queryRow(`
        SELECT count(*) FILTER (WHERE active) AS activeCount,
          count(*) FILTER (WHERE NOT active) AS inactiveCount
        FROM products`),
  };
}
