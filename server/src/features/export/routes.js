export async function registerExportRoutes() {}
