import { CREASED_STYLES, isValidPageCount } from './fold-styles';

const MAX_STITCHED_PAGE_COUNT = 64;
const MIN_GLUED_PAGE_COUNT = 28;
const MAX_UNCREASED_WEIGHT_GSM = 170;

/** Returns `{ code, limit, suggestedStyle }`, or null. Advice never blocks a job. */
export function getFoldAdvice({ foldStyle, pageCount, paper }) {
  if (CREASED_STYLES.includes(foldStyle)) {
    return paper.weightGsm > MAX_UNCREASED_WEIGHT_GSM
      ? { code: 'needs-creasing', limit: MAX_UNCREASED_WEIGHT_GSM }
      : null;
  }
  if (!isValidPageCount(pageCount)) {
    return null;
  }
  if (foldStyle === 'saddle-stitch' && pageCount > MAX_STITCHED_PAGE_COUNT) {
    return {
      code: 'too-many-pages',
      limit: MAX_STITCHED_PAGE_COUNT,
      suggestedStyle: 'perfect-bound',
    };
  }
  if (foldStyle === 'perfect-bound' && pageCount < MIN_GLUED_PAGE_COUNT) {
    return {
      code: 'too-few-pages',
      limit: MIN_GLUED_PAGE_COUNT,
      suggestedStyle: 'saddle-stitch',
    };
  }
  return null;
}
