/** A key-value store service over the Map `values`. */
export function createMemoryStore(values = new Map()) {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async multiRemove(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
