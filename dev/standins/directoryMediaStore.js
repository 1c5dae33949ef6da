import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A media store that keeps each rendition at `<rootDirectory>/<key>/<rendition>`. */
export const createDirectoryMediaStore = rootDirectory => ({
  async putRenditions(key, renditions) {
    await mkdir(join(rootDirectory, key), { recursive: true });
    for (const [rendition, bytes] of Object.entries(renditions)) {
      await writeFile(join(rootDirectory, key, rendition), bytes);
    }
  },

  getRendition: (key, rendition) =>
    readFile(join(rootDirectory, key, rendition)).catch(error => {
      if (error.code === 'ENOENT') return null;
      throw error;
    }),

  async deleteRenditions(keys) {
    for (const key of keys) await rm(join(rootDirectory, key), { recursive: true, force: true });
  },
});
