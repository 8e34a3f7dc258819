import {
  detectImageFormat,
  fitPixelSize,
  MAX_FILE_BYTES,
  MAX_PIXEL_COUNT,
  SIGNATURE_BYTE_COUNT,
} from '../domain/preflight/image-file';

// Each design has the directory designs/<id> under the documents directory.
const DESIGNS_DIRECTORY = 'designs';
const PREVIEW_SIDE_PX = 2048;
const THUMBNAIL_SIDE_PX = 320;
const EXTENSIONS_BY_FORMAT = { png: 'png', jpeg: 'jpg' };

/**
 * Checks a file's signature and size without decoding it. Resolves to
 * `{ format, size }`, or to `{ error }` with a `code` of 'unsupported-format',
 * 'too-many-bytes', 'too-many-pixels' or 'unreadable'.
 */
export async function inspectImageFile({ files, images }, path) {
  try {
    const format = detectImageFormat(
      await files.readLeadingBytes(path, SIGNATURE_BYTE_COUNT),
    );
    if (!EXTENSIONS_BY_FORMAT[format]) {
      return {
        error: { code: format ? 'unsupported-format' : 'unreadable', format },
      };
    }
    const byteCount = await files.getByteCount(path);
    if (byteCount > MAX_FILE_BYTES) {
      return { error: { code: 'too-many-bytes', byteCount } };
    }
    const size = await images.getPixelSize(path);
    if (size.widthPx * size.heightPx > MAX_PIXEL_COUNT) {
      return { error: { code: 'too-many-pixels', size } };
    }
    return size.widthPx > 0 && size.heightPx > 0
      ? { format, size }
      : { error: { code: 'unreadable' } };
  } catch {
    return { error: { code: 'unreadable' } };
  }
}

/**
 * Copies an inspected image into app storage and makes its preview and thumbnail.
 * Resolves to the design's `{ uri, previewUri, thumbnailUri }`.
 */
export async function storeDesignFiles(
  { files, images },
  { designId, sourcePath, format, size },
) {
  const directory = `${DESIGNS_DIRECTORY}/${designId}`;
  const getUri = name => `${directory}/${name}.${EXTENSIONS_BY_FORMAT[format]}`;
  const writeCopy = (sourceName, targetName, maxSidePx) =>
    images.writeResizedCopy({
      sourcePath: files.getDocumentPath(getUri(sourceName)),
      targetPath: files.getDocumentPath(getUri(targetName)),
      size: fitPixelSize(size, maxSidePx),
      format,
    });

  await files.createDirectory(files.getDocumentPath(directory));
  await files.copyFile(sourcePath, files.getDocumentPath(getUri('original')));
  await writeCopy('original', 'preview', PREVIEW_SIDE_PX);
  await writeCopy('preview', 'thumbnail', THUMBNAIL_SIDE_PX);
  return {
    uri: getUri('original'),
    previewUri: getUri('preview'),
    thumbnailUri: getUri('thumbnail'),
  };
}

/** Lists the id of every design that has a directory, with or without a record. */
export function listStoredDesignIds(files) {
  return files.listNames(files.getDocumentPath(DESIGNS_DIRECTORY));
}

export function removeDesignFiles(files, designId) {
  return files.removePath(
    files.getDocumentPath(`${DESIGNS_DIRECTORY}/${designId}`),
  );
}

export function removeAllDesignFiles(files) {
  return files.removePath(files.getDocumentPath(DESIGNS_DIRECTORY));
}
