import { CREASED_STYLES, isBoundStyle } from './fold-styles';
import { roundUpPageCount } from './page-count';

function getOrientation(job, foldStyle) {
  if (CREASED_STYLES.includes(foldStyle)) {
    return 'landscape';
  }
  return CREASED_STYLES.includes(job.foldStyle) ? null : job.orientation;
}

/**
 * Returns the job fields that choosing `foldStyle` changes. Without a design, a
 * fold turns the sheet to landscape and leaving the folds turns it back.
 */
export function getFoldStyleChanges({ job, foldStyle, hasDesign }) {
  if (foldStyle === job.foldStyle) {
    return {};
  }
  return {
    foldStyle,
    orientation: hasDesign ? job.orientation : getOrientation(job, foldStyle),
    // An unbound style hides the field, so it must not keep an invalid count.
    pageCount: isBoundStyle(foldStyle)
      ? job.pageCount
      : roundUpPageCount(job.pageCount),
  };
}
