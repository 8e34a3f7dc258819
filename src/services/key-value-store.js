export function createKeyValueStore({ createMMKV }) {
  let instance;

  // createMMKV can throw, so it runs on first use, where the app can offer a retry.
  function getInstance() {
    instance ??= createMMKV({
      id: 'quoin',
      recoveryStrategy: 'recover-on-error',
    });
    return instance;
  }

  return {
    getString: key => getInstance().getString(key),
    getKeys: () => getInstance().getAllKeys(),
    setString: (key, value) => getInstance().set(key, value),
    removeKey(key) {
      // `remove` returns false for a failure and for a missing key alike.
      getInstance().remove(key);
      if (getInstance().getString(key) !== undefined) {
        throw new Error(`Failed to remove key "${key}"`);
      }
    },
    removeAllKeys() {
      getInstance().clearAll();
      getInstance().trim();
    },
  };
}
