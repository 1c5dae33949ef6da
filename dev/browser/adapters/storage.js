/** Creates a KeyValueStorage over the localStorage items whose keys start with `prefix`. */
export function createStorage(prefix) {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
