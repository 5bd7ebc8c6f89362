import { clear, createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage on IndexedDB. In a browser the real one uses localStorage, which holds only 5 MB. */
export function createIndexedDbStorage(databaseName) {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys(store),
    getItem: async (key) => (await get(key, store)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    clear: () => clear(store),
  };
}
