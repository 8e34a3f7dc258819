import { checkFit } from '../src/domain/preflight/check-fit';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { queuePickedFile } from './fakes/libraries';
import { createImageBytes } from './images';

/** The pixel size of A5 with 3 mm bleed at 300 DPI. */
const A5_EXPORT = { widthPx: 1819, heightPx: 2551 };

/** An element of selectFits. The default is A5_EXPORT on the front of A5. */
export function buildFit({
  design = A5_EXPORT,
  side = 'front',
  foldStyle = 'flat',
  sizeLabel = 'A5',
  trimSize = { widthMm: 148, heightMm: 210 },
  isSafeMarginConfirmed = false,
  ...settingOverrides
} = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...settingOverrides };
  const result = checkFit({
    design,
    trimSize,
    settings,
    isSafeMarginConfirmed,
  });
  return { side, design, result, foldStyle, sizeLabel, trimSize, settings };
}

/** Makes the next pick a small PNG whose header reads as `widthPx` by `heightPx`. */
export function queuePickedImage(libraries, { widthPx, heightPx, fileName }) {
  const bytes = createImageBytes({ widthPx: 4, heightPx: 4 });
  queuePickedFile(libraries, { bytes, fileName });
  libraries.getImageSize.mockResolvedValueOnce({
    width: widthPx,
    height: heightPx,
  });
}
