import { getFoldPanels, hasHorizontalCreases } from './fold-panels';
import { CREASED_STYLES } from './fold-styles';

/**
 * Returns the creases on `side` ('front' or 'back') as `[{ x1, y1, x2, y2 }]`,
 * in millimetres from the top-left corner of the trim. Flat and bound styles
 * have none.
 */
export function getCreaseLines({ foldStyle, trimSize, side }) {
  if (!CREASED_STYLES.includes(foldStyle)) {
    return [];
  }
  return getFoldPanels({ foldStyle, trimSize, side })
    .slice(1)
    .map(({ startMm }) =>
      hasHorizontalCreases(trimSize)
        ? { x1: 0, y1: startMm, x2: trimSize.widthMm, y2: startMm }
        : { x1: startMm, y1: 0, x2: startMm, y2: trimSize.heightMm },
    );
}
