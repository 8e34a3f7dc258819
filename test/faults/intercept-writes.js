export const NO_FAILURE = { firstIndex: 0, count: 0 };

/**
 * Calls `onWrite(description)` before each call that changes a key or a file.
 * If `onWrite` throws, the call fails as its library's does.
 */
export function interceptWrites({ mmkv, fileSystem, imageResizer }, onWrite) {
  for (const name of ['set', 'remove', 'clearAll', 'trim']) {
    const write = mmkv[name];
    mmkv[name] = (...args) => {
      onWrite(`${name} ${args[0] ?? ''}`);
      return write(...args);
    };
  }
  const asyncMethods = [
    ...['mkdir', 'copyFile', 'moveFile', 'unlink', 'writeFile'].map(name => [
      fileSystem,
      name,
    ]),
    [imageResizer, 'createResizedImage'],
  ];
  for (const [library, name] of asyncMethods) {
    const write = library[name];
    library[name] = async (...args) => {
      onWrite(`${name} ${args[0]}`);
      return write(...args);
    };
  }
}

/**
 * Returns `failWrites({ firstIndex, count })`, which makes `count` writes fail
 * after `firstIndex` more have succeeded.
 */
export function createWriteFailures(libraries) {
  let failure = NO_FAILURE;
  let writeCount = 0;
  interceptWrites(libraries, description => {
    const offset = writeCount++ - failure.firstIndex;
    if (offset >= 0 && offset < failure.count) {
      throw new Error(`Simulated failure of "${description}"`);
    }
  });
  return nextFailure => {
    failure = nextFailure;
    writeCount = 0;
  };
}
