import { colors, inkColors } from '../../theme';

// Shared by the proof on screen and the report image. Lengths are in points.

export const GUIDE_STYLES = {
  bleed: { color: '#FF4FA3', width: 1.25 },
  trim: { color: colors.surface, width: 1.25 },
  safe: { color: colors.accent, width: 1.25, dashes: [5, 3] },
  fold: { color: inkColors.yellow, width: 1.25, dashes: [8, 3, 2, 3] },
};

export const HIGHLIGHT_STYLE = { color: '#FF9F1A', width: 2 };

/** Returns the dark stroke under a guide, which keeps it visible on any artwork. */
export function getCasingStyle(style) {
  return { ...style, color: 'rgba(27, 31, 36, 0.55)', width: style.width + 1 };
}

export const BLEED_AREA_COLOR = 'rgba(255, 79, 163, 0.28)';
