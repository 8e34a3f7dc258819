// Decoders fill in the missing part of an image, so truncation is read from the bytes.

const CHUNK_BYTE_COUNT = 256 * 1024;
const END_MARKERS_BY_FORMAT = { png: 'IEND\xAE\x42\x60\x82', jpeg: '\xFF\xD9' };
const JPEG_MARKER_BYTE_COUNT = 2;
// A marker from SOF0 to COM, other than the start of a scan, and its 16-bit length.
const JPEG_HEADER_SEGMENT = /^\xFF[\xC0-\xCF\xDB-\xFE][^]{2}/;

/** Resolves to the offset past the JPEG's header, whose thumbnail has an end marker of its own. */
async function findJpegScanOffset(files, path) {
  let offset = JPEG_MARKER_BYTE_COUNT;
  let bytes = await files.readBytes(path, offset, 4);
  while (JPEG_HEADER_SEGMENT.test(bytes)) {
    const segmentLength = bytes.charCodeAt(2) * 256 + bytes.charCodeAt(3);
    offset += JPEG_MARKER_BYTE_COUNT + segmentLength;
    bytes = await files.readBytes(path, offset, 4);
  }
  return offset;
}

/**
 * Resolves to whether the file at `path` lacks the end marker of `format`. Cameras
 * append data such as video after the marker, so the search runs back from the end.
 */
export async function isTruncatedImage(files, path, format) {
  const marker = END_MARKERS_BY_FORMAT[format];
  const minOffset =
    format === 'jpeg' ? await findJpegScanOffset(files, path) : 0;
  let offset = await files.getByteCount(path);
  while (offset > minOffset) {
    offset = Math.max(minOffset, offset - CHUNK_BYTE_COUNT);
    // Chunks overlap, so that a marker across two of them is found.
    const chunk = await files.readBytes(
      path,
      offset,
      CHUNK_BYTE_COUNT + marker.length,
    );
    if (chunk.includes(marker)) {
      return false;
    }
  }
  return true;
}
