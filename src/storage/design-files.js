import {
  detectImageFormat,
  fitPixelSize,
  hasTooManyPixels,
  MAX_FILE_BYTES,
  SIGNATURE_BYTE_COUNT,
} from '../domain/preflight/image-file';
import { isTruncatedImage } from './truncated-images';

// Each design has the directory designs/<id> under the documents directory.
const DESIGNS_DIRECTORY = 'designs';
export const PREVIEW_SIDE_PX = 2048;
const THUMBNAIL_SIDE_PX = 320;
const EXTENSIONS_BY_FORMAT = { png: 'png', jpeg: 'jpg' };

/** Resolves to `{ format, size }` or `{ error }`, without decoding the file. */
async function inspectImageFile({ files, images }, path) {
  try {
    const format = detectImageFormat(
      await files.readBytes(path, 0, SIGNATURE_BYTE_COUNT),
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
    if (hasTooManyPixels(size)) {
      return { error: { code: 'too-many-pixels', size } };
    }
    if (await isTruncatedImage(files, path, format)) {
      return { error: { code: 'truncated' } };
    }
    return size.widthPx > 0 && size.heightPx > 0
      ? { format, size }
      : { error: { code: 'unreadable' } };
  } catch {
    return { error: { code: 'unreadable' } };
  }
}

function getDesignUris(designId, format) {
  const getUri = name =>
    `${DESIGNS_DIRECTORY}/${designId}/${name}.${EXTENSIONS_BY_FORMAT[format]}`;
  return {
    uri: getUri('original'),
    previewUri: getUri('preview'),
    thumbnailUri: getUri('thumbnail'),
  };
}

function getDesignDirectory(files, designId) {
  return files.getDocumentPath(`${DESIGNS_DIRECTORY}/${designId}`);
}

/**
 * Checks the image at `sourcePath`, copies it into app storage and makes its
 * preview and thumbnail. Files that a failure leaves are left to clean-up.
 *
 * @returns `{ fields }`, the design's pixel size and three URIs, or `{ error }`
 *   with a `code` of 'unsupported-format', 'too-many-bytes', 'too-many-pixels',
 *   'truncated', 'unreadable' or 'write-failed'
 */
export async function importDesignFile(services, { designId, sourcePath }) {
  const { files, images } = services;
  const { error, format, size } = await inspectImageFile(services, sourcePath);
  if (error) {
    return { error };
  }
  const uris = getDesignUris(designId, format);
  const writeResizedCopy = (sourceUri, targetUri, maxSidePx) =>
    images.writeResizedCopy({
      sourcePath: files.getDocumentPath(sourceUri),
      targetPath: files.getDocumentPath(targetUri),
      size: fitPixelSize(size, maxSidePx),
      format,
    });

  try {
    await files.createDirectory(getDesignDirectory(files, designId));
    await files.copyFile(sourcePath, files.getDocumentPath(uris.uri));
  } catch {
    return { error: { code: 'write-failed' } };
  }
  try {
    await writeResizedCopy(uris.uri, uris.previewUri, PREVIEW_SIDE_PX);
    await writeResizedCopy(
      uris.previewUri,
      uris.thumbnailUri,
      THUMBNAIL_SIDE_PX,
    );
  } catch {
    return { error: { code: 'unreadable' } };
  }
  return { fields: { ...size, ...uris } };
}

/** Resolves to whether the design's original and preview both exist. */
export async function hasDesignFiles(files, { uri, previewUri }) {
  return (
    (await files.hasPath(files.getDocumentPath(uri))) &&
    files.hasPath(files.getDocumentPath(previewUri))
  );
}

/** Lists the id of every design that has a directory, with or without a record. */
export function listStoredDesignIds(files) {
  return files.listNames(files.getDocumentPath(DESIGNS_DIRECTORY));
}

export function removeDesignFiles(files, designId) {
  return files.removePath(getDesignDirectory(files, designId));
}

export function removeAllDesignFiles(files) {
  return files.removePath(files.getDocumentPath(DESIGNS_DIRECTORY));
}

/** Removes the copies of designs that the picker and the resizer have left. */
export async function removeTemporaryCopies({ picker, images }) {
  // In sequence, because on Android both use the same directory.
  await picker.removeTemporaryCopies();
  await images.removeTemporaryCopies();
}
