export default {
  'GET /orders': ['orders.view'],
  'GET /orders/open': ['orders.view'],
  'GET /orders/summary': ['orders.view'],
  'GET /orders/{id}': ['orders.view'],
  'POST /orders': ['orders.edit'],
  'PUT /orders/{id}': ['orders.edit'],
  'DELETE /orders/{id}': ['orders.edit'],
  'POST /orders/archive': ['orders.archive'],
};
