export async function userEndpoints() {}
