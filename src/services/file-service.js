/** Adapter over react-native-fs. Every `path` is absolute, without a scheme. */
export function createFileService({ fileSystem, getFileUrl }) {
  // iOS moves the app's container on update, so records store relative paths.
  function getDocumentPath(relativePath) {
    return `${fileSystem.DocumentDirectoryPath}/${relativePath}`;
  }

  async function getByteCount(path) {
    const { size } = await fileSystem.stat(path);
    return size;
  }

  /** Lists the entry names of a directory; a missing directory has none. */
  async function listNames(path) {
    return (await fileSystem.exists(path)) ? fileSystem.readdir(path) : [];
  }

  /** Removes a file or a directory tree; a missing path is not an error. */
  async function removePath(path) {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  }

  return {
    cacheDirectory: fileSystem.CachesDirectoryPath,
    temporaryDirectory: fileSystem.TemporaryDirectoryPath.replace(/\/$/, ''),
    getDocumentPath,
    getByteCount,
    listNames,
    removePath,
    getUrl: getFileUrl,
    getDocumentUrl: relativePath => getFileUrl(getDocumentPath(relativePath)),
    getPathFromUrl: url => decodeURIComponent(url.replace(/^file:\/\//, '')),
    hasPath: path => fileSystem.exists(path),
    createDirectory: path => fileSystem.mkdir(path),
    copyFile: (sourcePath, targetPath) =>
      fileSystem.copyFile(sourcePath, targetPath),
    moveFile: (sourcePath, targetPath) =>
      fileSystem.moveFile(sourcePath, targetPath),
    writeBase64: (path, base64) => fileSystem.writeFile(path, base64, 'base64'),

    /** Reads up to `maxByteCount` bytes from `offset` as Latin-1 text. */
    async readBytes(path, offset, maxByteCount) {
      // On Android a read must not run past the end of the file.
      const byteCount = Math.min(
        maxByteCount,
        (await getByteCount(path)) - offset,
      );
      return byteCount <= 0
        ? ''
        : atob(await fileSystem.read(path, byteCount, offset, 'base64'));
    },

    /** Removes the entries of `directory` whose name matches `namePattern`. */
    async removeMatchingEntries(directory, namePattern) {
      for (const name of await listNames(directory)) {
        if (namePattern.test(name)) {
          await removePath(`${directory}/${name}`);
        }
      }
    },
  };
}
