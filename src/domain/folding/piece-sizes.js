import { getSheetThicknessMm } from '../material/sheet-thickness';
import { getFoldPanels, hasHorizontalCreases } from './fold-panels';
import { CREASED_STYLES, isBoundStyle } from './fold-styles';

const COVER_AND_GLUE_MM = 1;

/** Estimates the thickness of a closed book: the spine width, if perfect bound. */
export function getBookThicknessMm({ foldStyle, pageCount, paper }) {
  const blockMm = (pageCount / 2) * getSheetThicknessMm(paper);
  return foldStyle === 'perfect-bound' ? blockMm + COVER_AND_GLUE_MM : blockMm;
}

/** Returns `{ widthMm, heightMm }` of the closed piece. */
export function getFinishedSize({ foldStyle, trimSize }) {
  if (!CREASED_STYLES.includes(foldStyle)) {
    return trimSize;
  }
  const panels = getFoldPanels({ foldStyle, trimSize, side: 'front' });
  const lengthMm = Math.max(...panels.map(panel => panel.lengthMm));
  return hasHorizontalCreases(trimSize)
    ? { ...trimSize, heightMm: lengthMm }
    : { ...trimSize, widthMm: lengthMm };
}

/** Returns `{ widthMm, heightMm }` of the unfolded sheet, or of a book's cover. */
export function getFlatSize(piece) {
  const { foldStyle, trimSize } = piece;
  if (!isBoundStyle(foldStyle)) {
    return trimSize;
  }
  const spineMm = foldStyle === 'perfect-bound' ? getBookThicknessMm(piece) : 0;
  return { ...trimSize, widthMm: 2 * trimSize.widthMm + spineMm };
}
