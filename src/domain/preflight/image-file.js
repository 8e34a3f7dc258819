export const MAX_PIXEL_COUNT = 60000000;
export const MAX_FILE_BYTES = 250000000;
export const SIGNATURE_BYTE_COUNT = 12;

// Patterns over the first bytes of a file, read as Latin-1 text.
const SIGNATURES_BY_FORMAT = {
  png: /^\x89PNG\r\n/,
  jpeg: /^\xFF\xD8\xFF/,
  gif: /^GIF8/,
  pdf: /^%PDF/,
  webp: /^RIFF[^]{4}WEBP/,
  heic: /^[^]{4}ftyp(hei|hev|mif1|msf1)/,
  avif: /^[^]{4}ftypavi/,
  tiff: /^(II\*|MM[^]\*)/,
};

/** Returns the format that the file's signature declares, or null if unknown. */
export function detectImageFormat(signature) {
  const formats = Object.keys(SIGNATURES_BY_FORMAT);
  return (
    formats.find(format => SIGNATURES_BY_FORMAT[format].test(signature)) ?? null
  );
}

export function hasTooManyPixels({ widthPx, heightPx }) {
  return widthPx * heightPx > MAX_PIXEL_COUNT;
}

/** Scales a pixel size down to `maxSidePx` on its long side, to at least 1 px. */
export function fitPixelSize({ widthPx, heightPx }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}
