export async function optimizationEndpoints() {}
