import {createFeedReader} from '../requests/createFeedReader';

/** Parameters: `{q, active}`. */
export const productListQuery = {
  readCache: createFeedReader('products', (products, params) =>
    products.listProducts(params),
  ),
  readServer: ({api}, params) => api.products.listProducts(params),
};

export const productCountsQuery = {
  readCache: createFeedReader('products', products => products.countProducts()),
  readServer: ({api}) => api.products.countProducts(),
};

/** Not cached: a form must not start from a stale price, and only the server knows `hasOrderLines`. */
export const productQuery = {
  readServer: ({api}, {productId}) => api.products.getProduct(productId),
};
