import { RECORD_VALIDATORS } from './record-validators';
import {
  hasRecoveryCopy,
  listUnreadableTables,
  storeRecoveryCopy,
} from './recovery-keys';
import { rollBackJournal } from './rollback-journal';
import {
  convertTablesToData,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  parseArray,
} from './tables';

/** Keeps the valid records, and of those with the same primary key the first. */
function filterValidRecords(records, tableName) {
  const isValid = RECORD_VALIDATORS[tableName];
  const keyField = tableName === 'inkTiers' ? 'level' : 'id';
  const primaryKeys = new Set();
  return records.filter(record => {
    if (
      record === null ||
      !isValid(record) ||
      primaryKeys.has(record[keyField])
    ) {
      return false;
    }
    primaryKeys.add(record[keyField]);
    return true;
  });
}

/** Returns the table's valid records, or undefined when it has no key. */
function readTable(keyValueStore, tableName) {
  const rawText = keyValueStore.getString(tableName);
  if (rawText === undefined) {
    return undefined;
  }
  const records = parseArray(rawText);
  const validRecords = filterValidRecords(records ?? [], tableName);
  if (validRecords.length !== records?.length) {
    storeRecoveryCopy(keyValueStore, tableName);
  }
  return validRecords;
}

export function hasNewerFormat(keyValueStore) {
  return Number(keyValueStore.getString(FORMAT_VERSION_KEY)) > FORMAT_VERSION;
}

/**
 * Reads and validates every table, and returns `{ data, unreadableTables }`.
 * Throws when the store cannot be opened, an interrupted write cannot be undone
 * or a recovery copy cannot be written, so that no later write destroys data.
 */
export function readData(keyValueStore) {
  rollBackJournal(keyValueStore);
  const tables = {};
  for (const tableName of Object.keys(RECORD_VALIDATORS)) {
    tables[tableName] = readTable(keyValueStore, tableName);
  }
  const data = convertTablesToData(tables);
  // A job needs no ink tier, so a lost one would lower prices unnoticed. Without
  // an id the price list counts as incomplete until the user saves it again.
  if (hasRecoveryCopy(keyValueStore, 'inkTiers')) {
    data.priceList.id = null;
  }
  return {
    data,
    unreadableTables: listUnreadableTables(keyValueStore),
  };
}
