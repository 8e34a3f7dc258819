import { fitPixelSize } from '../src/domain/preflight/image-file';
import { createServices } from '../src/services/create-services';
import { writeData } from '../src/storage/write-data';
import { createStore } from '../src/store/create-store';
import { createFakeLibraries } from './fakes/libraries';
import { createImageBytes } from './images';

const DESIGN_FILE_SIDE_PX = 200;

/** Stores `bytes` as all three files of `design`. The default is a small plain image. */
export function storeDesignBytes(
  { fileSystem },
  design,
  bytes = createImageBytes(fitPixelSize(design, DESIGN_FILE_SIDE_PX)),
) {
  fileSystem.mkdir(`/documents/designs/${design.id}`);
  for (const uri of [design.uri, design.previewUri, design.thumbnailUri]) {
    fileSystem.entries.set(`/documents/${uri}`, bytes);
  }
}

/** Creates fake libraries whose storage holds `data` and its designs' files. */
export function createLibrariesWithData(data) {
  const libraries = createFakeLibraries();
  if (data) {
    writeData(createServices(libraries).keyValueStore, data);
    data.designs?.forEach(design => storeDesignBytes(libraries, design));
  }
  return libraries;
}

/** Creates a loaded store without screens, as a launch over `libraries` does. */
export function launchStore(libraries) {
  return createStore(createServices(libraries));
}

export function readStoredTable({ mmkv }, tableName) {
  return JSON.parse(mmkv.getString(tableName) ?? '[]');
}

export function listStoredFiles({ fileSystem }) {
  return Array.from(fileSystem.entries.keys()).filter(
    path => fileSystem.entries.get(path) !== null,
  );
}

/** Resolves after the pending promise callbacks, such as a clean-up, have run. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
