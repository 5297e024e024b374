export async function orderEndpoints() {}
