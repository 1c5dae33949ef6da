/** The `storage` and `files` adapters in memory. While `isFull` is set, every write fails. */
export function createDisk() {
  const items = new Map();
  const bytesByFileName = new Map();

  function write(map, key, value) {
    if (disk.isFull) throw new Error(`ENOSPC: cannot write ${key}`);
    map.set(key, value);
  }

  const getFileUri = async fileName =>
    bytesByFileName.has(fileName) ? toDataUri(bytesByFileName.get(fileName)) : null;

  async function saveFile(fileName, uri) {
    write(bytesByFileName, fileName, Buffer.from(await (await fetch(uri)).arrayBuffer()));
    return getFileUri(fileName);
  }

  const disk = {
    isFull: false,
    dumpItems: () => JSON.stringify([...items]),
    listFileNames: () => [...bytesByFileName.keys()],
    storage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => write(items, key, value),
      removeItem: async key => items.delete(key),
      removeMany: async keys => keys.forEach(key => items.delete(key)),
      getAllKeys: async () => [...items.keys()],
    },
    files: {
      getFileUri,
      saveFile,
      downloadFile: saveFile,
      deleteFile: async fileName => bytesByFileName.delete(fileName),
      createUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
    },
  };
  return disk;
}

export const toDataUri = bytes =>
  `data:application/octet-stream;base64,${bytes.toString('base64')}`;
