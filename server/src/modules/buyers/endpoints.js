export async function buyerEndpoints() {}
