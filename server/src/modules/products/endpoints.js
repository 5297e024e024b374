export async function productEndpoints() {}
