import storedValues from '../cases/stored-data-v1.json';
import { createFakeLibraries } from '../fakes/libraries';
import { createImageBytes } from '../images';
import {
  flushPromises,
  launchStore,
  listStoredFiles,
  storeDesignBytes,
} from '../stored-data';
import { skipResizing } from './import-image';
import { interceptWrites } from './intercept-writes';

export const TABLE_NAMES = Object.keys(storedValues).filter(
  key => key !== 'formatVersion',
);

/** Creates fake libraries whose storage holds the format version 1 fixture. */
export function createFixtureLibraries() {
  const libraries = createFakeLibraries();
  for (const [key, value] of Object.entries(storedValues)) {
    libraries.mmkv.set(key, JSON.stringify(value));
  }
  const bytes = createImageBytes({ widthPx: 4, heightPx: 4 });
  for (const design of storedValues.designs) {
    storeDesignBytes(libraries, design, bytes);
  }
  return libraries;
}

/** Creates fake libraries with the keys and files that a kill would leave now. */
export function copyStorage({ mmkv, fileSystem }) {
  const copy = createFakeLibraries();
  mmkv.values.forEach((text, key) => copy.mmkv.values.set(key, text));
  fileSystem.entries.forEach((bytes, path) =>
    copy.fileSystem.entries.set(path, bytes),
  );
  return copy;
}

function readStoredValues({ mmkv }) {
  return Object.fromEntries(
    Array.from(mmkv.values, ([key, text]) => [key, JSON.parse(text)]),
  );
}

/**
 * Launches a store and waits for its clean-up. Resolves to `{ libraries, store,
 * runAction }`, where `runAction` also waits for the clean-up that it starts.
 */
export async function startSession(libraries) {
  const store = launchStore(libraries);
  await flushPromises();

  async function runAction(action) {
    const result = await store.dispatch(action);
    await flushPromises();
    return result;
  }

  return { libraries, store, runAction };
}

/** Starts a session over the fixture, with a resizer that draws nothing. */
export function startFixtureSession() {
  return startSession(skipResizing(createFixtureLibraries()));
}

/**
 * Runs `runOperation()` and resolves to a `{ description, libraries }` for each
 * write that it made, where `libraries` holds what a kill before it would leave.
 */
export async function recordInterruptions({ libraries }, runOperation) {
  const interruptions = [];
  interceptWrites(libraries, description =>
    interruptions.push({ description, libraries: copyStorage(libraries) }),
  );
  await runOperation();
  if (interruptions.length === 0) {
    throw new Error('runOperation made no write');
  }
  return interruptions;
}

/** Returns `{ tables, filePaths }`: everything that storage holds. */
export function readStorage(libraries) {
  return {
    tables: readStoredValues(libraries),
    filePaths: listStoredFiles(libraries),
  };
}

/** Resolves to readStorage as it would be after a kill and a launch. */
export async function readStorageAfterRestart(libraries) {
  const session = await startSession(copyStorage(libraries));
  return readStorage(session.libraries);
}

/** Replaces each generated id in `value`, so that two runs can be compared. */
export function maskIds(value) {
  return JSON.parse(
    JSON.stringify(value).replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, 'generated-id'),
  );
}
