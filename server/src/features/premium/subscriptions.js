export async function refreshSubscriptions() {}
