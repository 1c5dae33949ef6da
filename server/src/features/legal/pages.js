export async function registerLegalPages() {}
