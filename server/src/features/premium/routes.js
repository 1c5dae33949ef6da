export async function registerPremiumRoutes() {}
