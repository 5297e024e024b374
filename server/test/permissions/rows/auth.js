export default {
  'POST /auth/login': 'public',
  'POST /auth/refresh': 'public',
  'POST /auth/logout': 'signedIn',
  'POST /auth/change-password': 'signedIn',
};
