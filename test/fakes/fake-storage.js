/** An in-memory AsyncStorage. `values` is the underlying Map; set `failures.read` or `failures.write` to reject. */
export function createFakeStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const failures = { read: false, write: false };

  function readValue(key) {
    if (failures.read) throw new Error(`Storage read failed for key=${key}`);
    return values.get(key) ?? null;
  }

  return {
    values,
    failures,
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      if (failures.write) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
