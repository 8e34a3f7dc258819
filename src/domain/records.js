export function findById(records, id) {
  return records.find(record => record.id === id);
}

/** Returns a Map from id to record, in the order of `records`. */
export function indexById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

/** Returns `records` without the record of `id`, or `records` itself if it has none. */
export function removeById(records, id) {
  return findById(records, id)
    ? records.filter(record => record.id !== id)
    : records;
}

/** Replaces the record with the same id, or appends `record`. */
export function upsertById(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  const updatedRecords = records.slice();
  updatedRecords[index < 0 ? records.length : index] = record;
  return updatedRecords;
}
