import { isFaultEnabled } from './faults';

/** MMKV over localStorage. */
export function createMMKV({ id }) {
  const prefix = `${id}.`;
  const remove = key => localStorage.removeItem(prefix + key);
  const getAllKeys = () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getAllKeys,
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      if (isFaultEnabled('failWrites')) {
        throw new Error(`Failed to set value for key "${key}"`);
      }
      localStorage.setItem(prefix + key, value);
    },
    remove,
    clearAll: () => getAllKeys().forEach(remove),
    trim() {},
  };
}
