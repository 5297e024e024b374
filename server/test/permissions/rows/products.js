export default {
  'GET /products': ['products.view'],
  'GET /products/changes': ['products.view'],
  'GET /products/counts': ['products.view'],
  'GET /products/{id}': ['products.view'],
  'POST /products': ['products.edit'],
  'PATCH /products/{id}': ['products.edit'],
  'DELETE /products/{id}': ['products.delete'],
  'GET /orders/product-options': ['orders.edit'],
};
