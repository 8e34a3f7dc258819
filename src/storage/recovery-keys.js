// The raw text of an unreadable table is kept under recovery.<table>.<number>.
const KEY_PREFIX = 'recovery.';

function listKeys(keyValueStore, prefix) {
  return keyValueStore.getKeys().filter(key => key.startsWith(prefix));
}

/** Copies `rawText` to a new recovery key, unless one already holds it. */
export function storeRecoveryCopy(keyValueStore, tableName, rawText) {
  const tablePrefix = `${KEY_PREFIX}${tableName}.`;
  const keys = listKeys(keyValueStore, tablePrefix);
  if (!keys.some(key => keyValueStore.getString(key) === rawText)) {
    keyValueStore.setString(tablePrefix + (keys.length + 1), rawText);
  }
}

/** Lists the names of the tables that have a recovery key. */
export function listUnreadableTables(keyValueStore) {
  const keys = listKeys(keyValueStore, KEY_PREFIX);
  return Array.from(new Set(keys.map(key => key.split('.')[1])));
}

export function removeRecoveryCopies(keyValueStore) {
  for (const key of listKeys(keyValueStore, KEY_PREFIX)) {
    keyValueStore.removeKey(key);
  }
}
