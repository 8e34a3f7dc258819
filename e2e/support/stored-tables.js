// dev/stand-ins/mmkv.js prefixes each key with the id of the MMKV instance.
const STORAGE_KEY_PREFIX = 'quoin.';

/** Converts the localStorage `entries` of a Playwright storage state to tables. */
function parseTables(entries) {
  return Object.fromEntries(
    entries.map(({ name, value }) => [
      name.slice(STORAGE_KEY_PREFIX.length),
      JSON.parse(value),
    ]),
  );
}

/** The inverse of parseTables. */
function serializeTables(tables) {
  return Object.entries(tables).map(([tableName, records]) => ({
    name: STORAGE_KEY_PREFIX + tableName,
    value: JSON.stringify(records),
  }));
}

module.exports = { parseTables, serializeTables, STORAGE_KEY_PREFIX };
