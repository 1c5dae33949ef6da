import { fetchBlob } from './fetchBlob.js';

const getCacheKey = fileName => `/files/${encodeURIComponent(fileName)}`;

/** Keeps files in the Cache Storage `cacheName`. Files survive a reload; their URIs do not. */
export function createFiles(cacheName) {
  async function saveFile(fileName, sourceUri) {
    const [cache, blob] = await Promise.all([caches.open(cacheName), fetchBlob(sourceUri)]);
    await cache.put(getCacheKey(fileName), new Response(blob));
    return URL.createObjectURL(blob);
  }

  return {
    saveFile,
    downloadFile: saveFile,

    async getFileUri(fileName) {
      const response = await caches.match(getCacheKey(fileName), { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },

    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(getCacheKey(fileName));
    },

    async deleteAllFiles() {
      await caches.delete(cacheName);
    },

    async createUploadPart({ uri, mimeType }) {
      return new File([await fetchBlob(uri)], 'upload', { type: mimeType });
    },
  };
}
