export async function registerConsolePages() {}
