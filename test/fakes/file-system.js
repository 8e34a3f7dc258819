// String.fromCharCode takes its bytes as arguments, so long files go in chunks.
const CHUNK_BYTE_COUNT = 8192;

function encodeBase64(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += String.fromCharCode(
      ...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
  }
  return btoa(text);
}

/**
 * An in-memory react-native-fs over `entries`, a Map from path to bytes (null for
 * a directory). Where the platforms differ, it fails as the stricter one does.
 */
export function createFakeFileSystem(entries = new Map()) {
  const rootDirectories = ['/documents', '/caches', '/tmp'];
  const hasPath = path => entries.has(path) || rootDirectories.includes(path);
  const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
  const listDescendants = path =>
    Array.from(entries.keys()).filter(key => key.startsWith(`${path}/`));

  function assertExists(path) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: no such file or directory, path "${path}"`);
    }
  }

  function getBytes(path) {
    assertExists(path);
    return entries.get(path);
  }

  function setBytes(path, bytes) {
    assertExists(getParentPath(path));
    entries.set(path, bytes);
  }

  function copyEntry(sourcePath, targetPath) {
    if (hasPath(targetPath)) {
      throw new Error(`EEXIST: targetPath "${targetPath}" already exists`);
    }
    setBytes(targetPath, getBytes(sourcePath));
  }

  return {
    entries,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/tmp/',
    exists: async path => hasPath(path),
    stat: async path => ({ size: getBytes(path).length }),
    copyFile: async (sourcePath, targetPath) =>
      copyEntry(sourcePath, targetPath),
    async moveFile(sourcePath, targetPath) {
      copyEntry(sourcePath, targetPath);
      entries.delete(sourcePath);
    },
    async mkdir(path) {
      for (
        let ancestor = path;
        !hasPath(ancestor);
        ancestor = getParentPath(ancestor)
      ) {
        entries.set(ancestor, null);
      }
    },
    async read(path, length, position) {
      const bytes = getBytes(path);
      if (position + length > bytes.length) {
        throw new Error(`length ${length} runs past the end of "${path}"`);
      }
      return encodeBase64(bytes.subarray(position, position + length));
    },
    async readdir(path) {
      assertExists(path);
      return listDescendants(path)
        .filter(key => getParentPath(key) === path)
        .map(key => key.slice(path.length + 1));
    },
    async unlink(path) {
      assertExists(path);
      [path, ...listDescendants(path)].forEach(key => entries.delete(key));
    },
    async writeFile(path, base64) {
      setBytes(
        path,
        Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
      );
    },
  };
}
