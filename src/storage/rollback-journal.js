import { parseArray } from './tables';

// MMKV has no transactions. While a write of several keys runs, this key holds
// their previous text as `[{ key, previousText }]`, so that it can be undone.
const JOURNAL_KEY = 'rollbackJournal';

export function openJournal(keyValueStore, backups) {
  keyValueStore.setString(
    JOURNAL_KEY,
    JSON.stringify(backups, ['key', 'previousText']),
  );
}

export function closeJournal(keyValueStore) {
  keyValueStore.removeKey(JOURNAL_KEY);
}

/** Undoes the write that left the journal open, if any. Throws if a write fails. */
export function rollBackJournal(keyValueStore) {
  const journalText = keyValueStore.getString(JOURNAL_KEY);
  if (journalText === undefined) {
    return;
  }
  for (const { key, previousText } of parseArray(journalText) ?? []) {
    if (previousText === undefined) {
      keyValueStore.removeKey(key);
    } else if (previousText !== keyValueStore.getString(key)) {
      keyValueStore.setString(key, previousText);
    }
  }
  closeJournal(keyValueStore);
}
