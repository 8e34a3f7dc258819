// The raw text of an unreadable table is kept under recovery.<table>.<number>.
const KEY_PREFIX = 'recovery.';

function listKeys(keyValueStore, prefix) {
  return keyValueStore.getKeys().filter(key => key.startsWith(prefix));
}

/** Tests whether a recovery key holds the table's current text. */
export function hasRecoveryCopy(keyValueStore, tableName) {
  return listKeys(keyValueStore, `${KEY_PREFIX}${tableName}.`).some(
    key => keyValueStore.getString(key) === keyValueStore.getString(tableName),
  );
}

/** Copies the table's text to a new recovery key, unless one already holds it. */
export function storeRecoveryCopy(keyValueStore, tableName) {
  if (!hasRecoveryCopy(keyValueStore, tableName)) {
    const tablePrefix = `${KEY_PREFIX}${tableName}.`;
    const copyNumber = listKeys(keyValueStore, tablePrefix).length + 1;
    keyValueStore.setString(
      tablePrefix + copyNumber,
      keyValueStore.getString(tableName),
    );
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
