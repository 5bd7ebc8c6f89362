/** AsyncStorage in memory, with a full disk and a failing read on demand. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const controls = {
    values,
    /** `{ key, length }` for each completed write. */
    writes: [],
    isDiskFull: false,
    isReadFailing: false,
  };

  function assertReadable() {
    if (controls.isReadFailing) throw new Error('unable to open database file (code 14)');
  }

  return {
    controls,
    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },
    async getItem(key) {
      assertReadable();
      return values.get(key) ?? null;
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async setItem(key, value) {
      if (controls.isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
      controls.writes.push({ key, length: value.length });
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
