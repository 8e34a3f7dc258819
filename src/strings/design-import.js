import { formatNumber } from '../domain/format/format-number';
import { MAX_FILE_BYTES } from '../domain/preflight/image-file';
import { commonStrings } from './common';
import { formatPixelSize } from './fit-checker';
import { describeExport, PIXEL_LIMIT_TEXT } from './fit-verdicts';

const TOO_LARGE = 'Image too large';
const UNREADABLE = 'Could not read image';

const FORMAT_LABELS = {
  avif: 'AVIF',
  gif: 'GIF',
  heic: 'HEIC',
  pdf: 'PDF',
  tiff: 'TIFF',
  webp: 'WebP',
};

function formatMegabytes(byteCount) {
  return `${formatNumber(Math.ceil(byteCount / 1e6))} MB`;
}

function describeExcess(found, limit, fit) {
  return {
    title: TOO_LARGE,
    message: `${found} is over the limit of ${limit}. ${describeExport(fit)}`,
  };
}

/** Returns the `{ title, message }` for an error of chooseDesign. */
export function describeImportError(error, fit) {
  switch (error.code) {
    case 'too-many-pixels':
      return describeExcess(formatPixelSize(error.size), PIXEL_LIMIT_TEXT, fit);
    case 'too-many-bytes':
      return describeExcess(
        formatMegabytes(error.byteCount),
        formatMegabytes(MAX_FILE_BYTES),
        fit,
      );
    case 'unsupported-format': {
      const format = FORMAT_LABELS[error.format];
      return {
        title: UNREADABLE,
        message: `Quoin cannot check ${format} files. Export the design as PNG or JPEG.`,
      };
    }
    case 'truncated':
      return {
        title: UNREADABLE,
        message: 'The end of the file is missing. Download or export it again.',
      };
    case 'permission-denied':
      return {
        title: designImportStrings.permissionTitle,
        message: designImportStrings.permissionMessage,
      };
    case 'write-failed':
      return {
        title: commonStrings.couldNotSave,
        message: 'Free up some space on this device and choose it again.',
      };
    default:
      return {
        title: UNREADABLE,
        message:
          'The file is damaged, not downloaded yet or not an image. Export it again as PNG or JPEG.',
      };
  }
}

export const designImportStrings = {
  permissionTitle: 'Allow photo access',
  permissionMessage:
    'Quoin opens the design you choose to check its bleed and resolution. It is never uploaded.',
  openSettings: 'Open settings',
  notNow: 'Not now',
  couldNotOpenSettings:
    'Could not open settings. Find Quoin in your device’s Settings app.',
  missingTitle: 'Design file missing',
  formatMissingMessage: designName =>
    `“${designName}” is no longer stored on this device. Choose it again to check this job.`,
};
