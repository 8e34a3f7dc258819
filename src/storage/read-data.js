import { RECORD_VALIDATORS } from './record-validators';
import {
  hasRecoveryCopy,
  listUnreadableTables,
  storeRecoveryCopy,
} from './recovery-keys';
import {
  convertTablesToData,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from './tables';

function parseArray(rawText) {
  try {
    const value = JSON.parse(rawText);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** Returns the table's valid records, or undefined when it has no key. */
function readTable(keyValueStore, tableName) {
  const rawText = keyValueStore.getString(tableName);
  if (rawText === undefined) {
    return undefined;
  }
  const isValid = RECORD_VALIDATORS[tableName];
  const records = parseArray(rawText);
  const validRecords = (records ?? []).filter(
    record => record !== null && isValid(record),
  );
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
 * Throws when the store cannot be opened or a recovery copy cannot be written,
 * so that no later write replaces text that has no copy.
 */
export function readData(keyValueStore) {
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
