export default {
  'POST /buyers/import': 'admin',
  'POST /products/import': 'admin',
  'GET /buyers/export': 'admin',
  'GET /products/export': 'admin',
  'GET /orders/export': ['orders.archive'],
  'GET /orders/export-summary': ['orders.archive'],
};
