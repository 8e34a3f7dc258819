import {
  clipToTrim,
  drawBar,
  drawBleedingShapes,
  drawGradient,
  drawInsideMarks,
  drawMarginMark,
  drawPaper,
  drawPattern,
  drawPhoto,
  drawPlainColor,
} from './layers.mjs';

// Each scenario lists its layers from the bottom up.

export const FLYER_SCENARIOS = {
  'Margin content, white or transparent': [
    drawPaper,
    drawMarginMark,
    drawInsideMarks,
  ],
  'Margin content, plain colour': [
    drawPlainColor,
    drawMarginMark,
    drawInsideMarks,
  ],
  'Margin content, gradient': [drawGradient, drawMarginMark, drawInsideMarks],
  'Margin content, bleeding shapes': [
    drawPlainColor,
    drawBleedingShapes,
    drawMarginMark,
    drawInsideMarks,
  ],
  'Blank bleed, plain colour': [clipToTrim, drawPlainColor, drawInsideMarks],
  'Blank bleed, bar on white': [clipToTrim, drawBar, drawInsideMarks],
  'Clean, white or transparent': [drawPaper, drawInsideMarks],
  'Clean, plain colour': [drawPlainColor, drawInsideMarks],
  'Clean, gradient': [drawGradient, drawInsideMarks],
  'Clean, bleeding shapes': [
    drawPlainColor,
    drawBleedingShapes,
    drawInsideMarks,
  ],
  'Clean, bleeding shapes on white': [
    drawPaper,
    drawBleedingShapes,
    drawInsideMarks,
  ],
  'Clean, dot pattern': [drawPlainColor, drawPattern, drawInsideMarks],
};

export const PHOTO_SCENARIOS = {
  'Margin content, photo': [drawPhoto, drawMarginMark, drawInsideMarks],
  'Blank bleed, photo': [clipToTrim, drawPhoto, drawInsideMarks],
  'Clean, photo': [drawPhoto, drawInsideMarks],
};
