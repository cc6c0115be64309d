export const DEV_STORAGE_PREFIX = 'dev/';

/** One installed build can run both entries, so the dev entry keeps its sample records under separate keys. */
export function createPrefixedStorage(storage) {
  const addPrefix = (key) => DEV_STORAGE_PREFIX + key;
  const removePrefix = (key) => key.slice(DEV_STORAGE_PREFIX.length);

  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    async getAllKeys() {
      return (await storage.getAllKeys())
        .filter((key) => key.startsWith(DEV_STORAGE_PREFIX))
        .map(removePrefix);
    },
    async multiGet(keys) {
      return (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [removePrefix(key), value]);
    },
  };
}
