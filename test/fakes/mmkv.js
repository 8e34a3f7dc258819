/** An MMKV 4 instance over `values`. As on a phone, a failed `set` throws. */
export function createFakeMmkv(values = new Map()) {
  const mmkv = {
    values,
    /** Replace this predicate to make writes fail. */
    shouldFailWrite: () => false,
    getString: key => values.get(key),
    getAllKeys: () => Array.from(values.keys()),
    set(key, value) {
      if (typeof value !== 'string' || mmkv.shouldFailWrite(key)) {
        throw new Error(`Failed to set value for key "${key}"`);
      }
      values.set(key, value);
    },
    remove: key => values.delete(key),
    clearAll: () => values.clear(),
    trim() {},
  };
  return mmkv;
}
