import {Type} from 'typebox';
import {compileJsonRowSerializer} from '../../http/json-rows.js';
import {Page} from '../../http/pagination.js';
import {ChangeFeedPage, ChangeFeedQuery} from '../change-feeds/schemas.js';
import {listProductOptions} from './list-product-options.js';
import {countProducts, listProductChanges} from './repository.js';
import {
  Product,
  ProductCounts,
  ProductListQuery,
  ProductOption,
  ProductOptionsPage,
  ProductOptionsQuery,
} from './schemas.js';
import {searchProducts} from './search-products.js';

export async function productListEndpoints(server) {
  for (const schema of [Product, ProductCounts, ProductOption]) {
    server.addSchema(schema);
  }

  server.get('/products', {
    config: {access: ['products.view']},
    schema: {
      operationId: 'listProducts',
      summary: 'Searches active or inactive products by name and productCode',
      querystring: ProductListQuery,
      response: {200: Page(Type.Ref(Product.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => searchProducts(server.database, request.query),
  });

  server.get('/products/counts', {
    config: {access: ['products.view']},
    schema: {
      operationId: 'countProducts',
      summary: 'Counts the active and the inactive products',
      response: {200: Type.Ref(ProductCounts.$id)},
    },
    handler: () => countProducts(server.database),
  });

  server.get('/products/changes', {
    config: {access: ['products.view']},
    schema: {
      operationId: 'listProductChanges',
      summary: 'Lists the products changed or deleted after the cursor',
      querystring: ChangeFeedQuery,
      response: {200: ChangeFeedPage(Type.Ref(Product.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => listProductChanges(server.database, request.query),
  });

  server.get('/orders/product-options', {
    config: {access: ['orders.edit']},
    schema: {
      operationId: 'listProductOptions',
      summary: 'Searches the products that can be added to an order',
      querystring: ProductOptionsQuery,
      response: {200: ProductOptionsPage},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => listProductOptions(server, request.query),
  });
}
