import { getFoldPanels } from '../../domain/folding/fold-panels';
import {
  CREASED_STYLES,
  isValidPageCount,
} from '../../domain/folding/fold-styles';
import {
  getBookThicknessMm,
  getFinishedSize,
} from '../../domain/folding/piece-sizes';
import { joinDetails } from '../../strings/common';
import { foldStrings } from '../../strings/fold';
import { jobStrings } from '../../strings/job';

/** Returns the one-line summary under the preview. */
export function describePiece(piece, side, units) {
  const { foldStyle, pageCount } = piece;
  const sizeText = foldStrings.formatSize(getFinishedSize(piece), units);
  if (CREASED_STYLES.includes(foldStyle)) {
    return joinDetails(
      foldStrings.formatPanelLengths(getFoldPanels({ ...piece, side }), units),
      foldStrings.formatFoldedSize(sizeText),
    );
  }
  if (foldStyle === 'flat' || !isValidPageCount(pageCount)) {
    return sizeText;
  }
  return joinDetails(
    jobStrings.formatPageCount(pageCount),
    sizeText,
    foldStyle === 'perfect-bound' &&
      foldStrings.formatSpineEstimate(getBookThicknessMm(piece), units),
  );
}
