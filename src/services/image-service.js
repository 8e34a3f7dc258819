export const JPEG_QUALITY = 92;
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const KEEPS_METADATA = false;
// The default mode, 'contain', rounds the short side of a 20,000 x 4 px image to 0 px.
const RESIZE_OPTIONS = { mode: 'stretch' };
// The resizer writes <UUID>.jpg or .png on iOS and <uuid>.JPEG or .PNG on Android.
const RESIZED_FILE_NAME = /^[0-9a-f-]{36}\.(jpe?g|png)$/i;

/** Adapter over Image.getSize, the image resizer and Skia's file loader. */
export function createImageService(
  { getImageSize, imageResizer, skiaData },
  files,
) {
  return {
    /** Reads the displayed size, after EXIF rotation, without decoding pixels. */
    async getPixelSize(path) {
      const { width, height } = await getImageSize(files.getUrl(path));
      return { widthPx: width, heightPx: height };
    },

    /** Writes an upright copy of exactly `size` in `format`, 'png' or 'jpeg'. */
    async writeResizedCopy({ sourcePath, targetPath, size, format }) {
      const { path } = await imageResizer.createResizedImage(
        files.getUrl(sourcePath),
        size.widthPx,
        size.heightPx,
        format.toUpperCase(),
        JPEG_QUALITY,
        ROTATION_DEGREES,
        DEFAULT_OUTPUT_PATH,
        KEEPS_METADATA,
        RESIZE_OPTIONS,
      );
      try {
        await files.moveFile(path, targetPath);
      } finally {
        await files.removePath(path);
      }
    },

    /** Removes the resizer's output that an interruption left unmoved. */
    removeTemporaryCopies: () =>
      files.removeMatchingEntries(files.cacheDirectory, RESIZED_FILE_NAME),

    /** Loads the encoded bytes of a stored image as SkData. */
    async loadEncodedData(relativePath) {
      const path = files.getDocumentPath(relativePath);
      // On Android, Data.fromURI never settles for a missing file.
      if (!(await files.hasPath(path))) {
        throw new Error(`No file at relativePath "${relativePath}"`);
      }
      return skiaData.fromURI(files.getUrl(path));
    },
  };
}
