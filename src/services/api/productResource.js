/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProductResource(http) {
  return {
    listChanges: cursor => http.get('/products/changes', {cursor}),
  };
}
