export const createReceiptVerifiers = async () => ({});
