export async function routeEndpoints() {}
