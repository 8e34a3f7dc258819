import * as database from 'idb-keyval';

/** A Map from path to bytes that IndexedDB keeps across reloads. */
class FileEntries extends Map {
  #urlsByPath = new Map();

  async loadEntries() {
    for (const [path, bytes] of await database.entries()) {
      super.set(path, bytes);
    }
  }

  set(path, bytes) {
    this.delete(path);
    database.set(path, bytes);
    return super.set(path, bytes);
  }

  delete(path) {
    URL.revokeObjectURL(this.#urlsByPath.get(path));
    this.#urlsByPath.delete(path);
    database.del(path);
    return super.delete(path);
  }

  /** Returns a blob: URL, since a page cannot load file: URLs. A missing file is empty. */
  getUrl(path) {
    if (!this.#urlsByPath.has(path)) {
      this.#urlsByPath.set(
        path,
        URL.createObjectURL(new Blob([this.get(path) ?? ''])),
      );
    }
    return this.#urlsByPath.get(path);
  }
}

export async function loadFileEntries() {
  const entries = new FileEntries();
  await entries.loadEntries();
  return entries;
}
