export default {
  'GET /me': 'signedIn',
  'GET /users': ['users.manage'],
  'POST /users': ['users.manage'],
  'GET /users/{id}': ['users.manage'],
  'PATCH /users/{id}': ['users.manage'],
  'DELETE /users/{id}': ['users.manage'],
  'POST /users/{id}/reset-password': ['users.manage'],
  'POST /users/{id}/revoke-sessions': ['users.manage'],
};
