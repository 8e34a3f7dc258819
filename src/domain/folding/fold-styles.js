import { NUMBER_LIMITS } from '../format/limits';

export const CREASED_STYLES = ['half-fold', 'tri-fold', 'z-fold', 'gate-fold'];
export const BOUND_STYLES = ['saddle-stitch', 'perfect-bound'];
export const FOLD_STYLES = ['flat', ...CREASED_STYLES, ...BOUND_STYLES];

export const PAGES_PER_SHEET = 4;

export function isBoundStyle(foldStyle) {
  return BOUND_STYLES.includes(foldStyle);
}

export function isValidPageCount(pageCount) {
  const { min, max } = NUMBER_LIMITS.pageCount;
  return (
    pageCount >= min && pageCount <= max && pageCount % PAGES_PER_SHEET === 0
  );
}

/** Returns the number of sheets charged for one copy. */
export function getPageFactor({ foldStyle, pageCount }) {
  return isBoundStyle(foldStyle) ? pageCount / PAGES_PER_SHEET : 1;
}
