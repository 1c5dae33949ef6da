export async function registerExportPages() {}
