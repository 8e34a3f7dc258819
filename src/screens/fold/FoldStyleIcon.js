import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme';

// The layers of each icon, from back to front.
const ICON_PATHS = {
  flat: { lit: 'M11 3h18v26H11z' },
  'half-fold': { shaded: 'M6 3l14 4v22L6 25z', lit: 'M20 7l14 -4v22l-14 4z' },
  'tri-fold': {
    shaded: 'M5 7l10 -4v22L5 29z',
    lit: 'M15 3h14v22H15z',
    overlap: 'M29 3l-7 6v21l7 -5z',
  },
  'z-fold': {
    shaded: 'M15 7l10 -4v22l-10 4z',
    lit: 'M4 3l11 4v22L4 25zM25 3l11 4v22l-11 -4z',
  },
  'gate-fold': {
    lit: 'M7 3h26v22H7z',
    overlap: 'M7 3l10 5v22L7 25zM33 3l-10 5v22l10 -5z',
  },
  'saddle-stitch': {
    shaded: 'M11 7l15 -5v22l-15 5z',
    lit: 'M11 7h19v22H11z',
    staples: 'M11 11v3M11 22v3',
  },
  'perfect-bound': {
    shaded: 'M8 5l7 3v22l-7 -3z',
    lit: 'M15 8l17 -3v22l-17 3zM8 5l17 -3l7 3l-17 3z',
  },
};

export function FoldStyleIcon({ foldStyle }) {
  const { shaded, lit, overlap, staples } = ICON_PATHS[foldStyle];
  return (
    <Svg aria-hidden width={40} height={32} viewBox="0 0 40 32">
      <G stroke={colors.primary} strokeWidth={1.5} strokeLinejoin="round">
        {shaded && <Path d={shaded} fill={colors.onPrimarySecondary} />}
        <Path d={lit} fill={colors.surface} />
        {overlap && <Path d={overlap} fill={colors.onPrimarySecondary} />}
        {staples && <Path d={staples} strokeWidth={4} strokeLinecap="round" />}
      </G>
    </Svg>
  );
}
