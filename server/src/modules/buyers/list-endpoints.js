import {Type} from 'typebox';
import {compileJsonRowSerializer} from '../../http/json-rows.js';
import {ItemList, ListQuery, Page} from '../../http/pagination.js';
import {ChangeFeedPage, ChangeFeedQuery} from '../change-feeds/schemas.js';
import {countBuyers, listBuyerChanges} from './repository.js';
import {
  Buyer,
  BuyerCounts,
  BuyerListItem,
  BuyerListQuery,
  BuyerOption,
  SimilarBuyer,
  SimilarBuyersQuery,
} from './schemas.js';
import {searchBuyerOptions, searchBuyers} from './search-buyers.js';
import {listSimilarBuyers} from './search-repository.js';

export async function buyerListEndpoints(server) {
  for (const schema of [
    Buyer,
    BuyerCounts,
    BuyerListItem,
    BuyerOption,
    SimilarBuyer,
  ]) {
    server.addSchema(schema);
  }

  server.get('/buyers', {
    config: {access: ['buyers.view']},
    schema: {
      operationId: 'listBuyers',
      summary: 'Searches buyers by name, contact, city, buyerCode and phone',
      querystring: BuyerListQuery,
      response: {200: Page(Type.Ref(BuyerListItem.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => searchBuyers(server.database, request.query),
  });

  server.get('/buyers/counts', {
    config: {access: ['buyers.view']},
    schema: {
      operationId: 'countBuyers',
      summary: 'Counts all buyers and those without a location',
      response: {200: Type.Ref(BuyerCounts.$id)},
    },
    handler: () => countBuyers(server.database),
  });

  server.get('/buyers/similar', {
    config: {access: ['buyers.edit']},
    schema: {
      operationId: 'listSimilarBuyers',
      summary: 'Lists buyers with this phone, or a similar name in this city',
      querystring: SimilarBuyersQuery,
      response: {200: ItemList(SimilarBuyer)},
    },
    handler: async request => ({
      items: await listSimilarBuyers(server.database, request.query),
    }),
  });

  server.get('/buyers/changes', {
    config: {access: ['buyers.view']},
    schema: {
      operationId: 'listBuyerChanges',
      summary: 'Lists the buyers changed or deleted after the cursor',
      querystring: ChangeFeedQuery,
      response: {200: ChangeFeedPage(Type.Ref(Buyer.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => listBuyerChanges(server.database, request.query),
  });

  server.get('/orders/buyer-options', {
    config: {access: ['orders.edit']},
    schema: {
      operationId: 'listBuyerOptions',
      summary: 'Searches buyers by name, address, city and buyerCode',
      querystring: ListQuery(),
      response: {200: Page(Type.Ref(BuyerOption.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => searchBuyerOptions(server.database, request.query),
  });
}
