/** `keyValueStore` or `secureStorage`. Like both, it stores only strings. */
export function createFakeStorageService() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== "string") {
        throw new TypeError(`value of "${key}" must be a string, got ${typeof value}`);
      }
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],

    listKeys: () => [...valuesByKey.keys()],
  };
}
