import { NUMBER_LIMITS } from '../format/limits';
import { parseNumber, UNIT_PATTERNS } from '../format/parse-number';
import { isValidPageCount, PAGES_PER_SHEET } from './fold-styles';

/** The page count of a job whose field holds no usable number. It has no price. */
export const UNKNOWN_PAGE_COUNT = 0;

function clampPageCount(pageCount) {
  const { min, max } = NUMBER_LIMITS.pageCount;
  return Math.min(Math.max(pageCount, min), max);
}

/** Returns the lowest valid page count above `pageCount`, up to the maximum. */
export function getNextPageCount(pageCount) {
  const sheetCount = Math.floor(pageCount / PAGES_PER_SHEET) + 1;
  return clampPageCount(sheetCount * PAGES_PER_SHEET);
}

/** Returns the highest valid page count below `pageCount`, down to the minimum. */
export function getPreviousPageCount(pageCount) {
  const sheetCount = Math.ceil(pageCount / PAGES_PER_SHEET) - 1;
  return clampPageCount(sheetCount * PAGES_PER_SHEET);
}

/** Returns `pageCount` if it is valid, and otherwise the next valid count. */
export function roundUpPageCount(pageCount) {
  return getNextPageCount(pageCount - 1);
}

/**
 * Parses the page count field to `{ value, problem }`. Every text has a `value`,
 * so that bad text removes the price instead of leaving the previous one.
 */
export function parsePageCount(text) {
  const { value, error } = parseNumber(text, {
    limits: { ...NUMBER_LIMITS.pageCount, min: 0 },
    unitPattern: UNIT_PATTERNS.pages,
  });
  if (error) {
    return { value: UNKNOWN_PAGE_COUNT, problem: error };
  }
  return isValidPageCount(value)
    ? { value }
    : { value, problem: { code: 'invalid-page-count' } };
}
