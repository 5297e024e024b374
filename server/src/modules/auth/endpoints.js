export async function authEndpoints() {}
