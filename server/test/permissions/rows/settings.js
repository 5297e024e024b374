export default {
  'GET /health': 'public',
  'GET /settings': 'signedIn',
  'PATCH /settings': 'admin',
  'GET /settings/setup-progress': 'admin',
};
