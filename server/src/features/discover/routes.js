export async function registerDiscoverRoutes() {}
