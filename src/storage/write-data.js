import {
  convertDataToTables,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from './tables';

function restoreKeys(keyValueStore, backups) {
  for (const { key, previousText } of backups.reverse()) {
    if (previousText === undefined) {
      keyValueStore.removeKey(key);
    } else {
      keyValueStore.setString(key, previousText);
    }
  }
}

/**
 * Writes the properties of `changes` in their order. MMKV has no transactions,
 * so after a failed write this restores the keys already written and rethrows.
 */
export function writeData(keyValueStore, changes) {
  const values = {
    [FORMAT_VERSION_KEY]: FORMAT_VERSION,
    ...convertDataToTables(changes),
  };
  const backups = [];
  try {
    for (const [key, value] of Object.entries(values)) {
      const text = JSON.stringify(value);
      const previousText = keyValueStore.getString(key);
      if (text !== previousText) {
        keyValueStore.setString(key, text);
        backups.push({ key, previousText });
      }
    }
  } catch (error) {
    restoreKeys(keyValueStore, backups);
    throw error;
  }
}
