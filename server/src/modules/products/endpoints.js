import {Type} from 'typebox';
import {
  getRequestOrigin,
  IdempotencyHeaders,
} from '../../http/request-origin.js';
import {IdParams} from '../../http/schema-types.js';
import {changeProduct} from './change-product.js';
import {createProduct} from './create-product.js';
import {deleteProduct} from './delete-product.js';
import {getProduct} from './get-product.js';
import {productListEndpoints} from './list-endpoints.js';
import {
  NewProduct,
  ProductChanges,
  ProductDeletion,
  ProductDetail,
} from './schemas.js';

export async function productEndpoints(server) {
  server.addSchema(ProductDetail);
  server.register(productListEndpoints);

  server.post('/products', {
    config: {access: ['products.edit']},
    schema: {
      operationId: 'createProduct',
      summary: 'Creates a product',
      headers: IdempotencyHeaders,
      body: NewProduct,
      response: {201: Type.Ref(ProductDetail.$id)},
    },
    handler(request, reply) {
      reply.code(201);
      return createProduct(server, request.body, getRequestOrigin(request));
    },
  });

  server.get('/products/:id', {
    config: {access: ['products.view']},
    schema: {
      operationId: 'getProduct',
      summary: 'Returns a product',
      params: IdParams,
      response: {200: Type.Ref(ProductDetail.$id)},
    },
    handler: request => getProduct(server.database, request.params.id),
  });

  server.patch('/products/:id', {
    config: {access: ['products.edit']},
    schema: {
      operationId: 'changeProduct',
      summary: 'Changes or reactivates a product',
      params: IdParams,
      body: ProductChanges,
      response: {200: Type.Ref(ProductDetail.$id)},
    },
    handler: ({params, body, user}) =>
      changeProduct(server, params.id, body, user),
  });

  server.delete('/products/:id', {
    config: {access: ['products.delete']},
    schema: {
      operationId: 'deleteProduct',
      summary: 'Deletes a product, or deactivates one that has order lines',
      params: IdParams,
      response: {200: ProductDeletion},
    },
    handler: request => deleteProduct(server, request.params.id),
  });
}
