export default {
  'GET /buyers': ['buyers.view'],
  'GET /buyers/changes': ['buyers.view'],
  'GET /buyers/counts': ['buyers.view'],
  'GET /buyers/similar': ['buyers.edit'],
  'GET /buyers/{id}': ['buyers.view'],
  'POST /buyers': ['buyers.edit'],
  'PATCH /buyers/{id}': ['buyers.edit'],
  'PUT /buyers/{id}/location': ['buyers.edit'],
  'DELETE /buyers/{id}': ['buyers.delete'],
  'GET /orders/buyer-options': ['orders.edit'],
};
