import { closeJournal, openJournal, rollBackJournal } from './rollback-journal';
import {
  convertDataToTables,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from './tables';

/** Lists `{ key, text, previousText }` for each key whose text `changes` alters. */
function listWrites(keyValueStore, changes) {
  const values = {
    [FORMAT_VERSION_KEY]: FORMAT_VERSION,
    ...convertDataToTables(changes),
  };
  return Object.entries(values)
    .map(([key, value]) => ({
      key,
      text: JSON.stringify(value),
      previousText: keyValueStore.getString(key),
    }))
    .filter(({ text, previousText }) => text !== previousText);
}

/**
 * Writes all the properties of `changes`, or none and throws. A rollback that
 * fails or never runs is completed by the next write or launch.
 */
export function writeData(keyValueStore, changes) {
  rollBackJournal(keyValueStore);
  const writes = listWrites(keyValueStore, changes);
  const needsJournal = writes.length > 1;
  try {
    if (needsJournal) {
      openJournal(keyValueStore, writes);
    }
    for (const { key, text } of writes) {
      keyValueStore.setString(key, text);
    }
    if (needsJournal) {
      closeJournal(keyValueStore);
    }
  } catch (error) {
    rollBackJournal(keyValueStore);
    throw error;
  }
}
