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
    removeKey: key => getInstance().remove(key),
    removeAllKeys() {
      getInstance().clearAll();
      getInstance().trim();
    },
  };
}
