// A panel that folds inside another is cut short so that it does not buckle.
export const TRI_FOLD_ALLOWANCE_MM = 3;
export const GATE_FOLD_ALLOWANCE_MM = 1;

// Each function divides the longer side, in the order of the front of the sheet.
const LENGTH_DIVIDERS = {
  'half-fold': lengthMm => [lengthMm / 2, lengthMm / 2],
  'tri-fold': lengthMm => {
    const coverMm = (lengthMm + TRI_FOLD_ALLOWANCE_MM) / 3;
    return [coverMm - TRI_FOLD_ALLOWANCE_MM, coverMm, coverMm];
  },
  'z-fold': lengthMm => [lengthMm / 3, lengthMm / 3, lengthMm / 3],
  'gate-fold': lengthMm => {
    const flapMm = lengthMm / 4 - GATE_FOLD_ALLOWANCE_MM;
    return [flapMm, lengthMm - 2 * flapMm, flapMm];
  },
};

const PANEL_ROLES = {
  'half-fold': { front: ['back', 'front'], back: ['inside', 'inside'] },
  'tri-fold': {
    front: ['flap', 'back', 'front'],
    back: ['inside', 'inside', 'flap'],
  },
  'z-fold': {
    front: ['inside', 'inside', 'front'],
    back: ['inside', 'inside', 'back'],
  },
  'gate-fold': {
    front: ['frontRight', 'back', 'frontLeft'],
    back: ['flap', 'inside', 'flap'],
  },
};

const PAGE_NUMBERS_BY_PANEL_COUNT = {
  2: { front: [4, 1], back: [2, 3] },
  3: { front: [5, 6, 1], back: [2, 3, 4] },
};

/** Creases divide the longer side, so those of a portrait sheet are horizontal. */
export function hasHorizontalCreases({ widthMm, heightMm }) {
  return heightMm > widthMm;
}

/**
 * Returns the panels of a creased style as `[{ role, pageNumber, startMm,
 * lengthMm }]`, from left to right, or top to bottom on a portrait sheet.
 * `side` is 'front' (the outside) or 'back' (the inside, which mirrors it).
 */
export function getFoldPanels({ foldStyle, trimSize, side }) {
  const lengthsMm = LENGTH_DIVIDERS[foldStyle](
    Math.max(trimSize.widthMm, trimSize.heightMm),
  );
  if (side === 'back') {
    lengthsMm.reverse();
  }
  return lengthsMm.map((lengthMm, index) => ({
    role: PANEL_ROLES[foldStyle][side][index],
    pageNumber: PAGE_NUMBERS_BY_PANEL_COUNT[lengthsMm.length][side][index],
    startMm: lengthsMm.slice(0, index).reduce((sum, value) => sum + value, 0),
    lengthMm,
  }));
}
