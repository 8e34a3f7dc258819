import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { colors, inkColors, overprintColors } from '../theme';
import { useIsShortWindow } from './hooks/use-is-short-window';
import { Icon } from './Icon';

const WIDTH = 176;
const HEIGHT = 228;
const SHORT_WINDOW_SCALE = 0.6;
const CROP_MARKS =
  'M24 0v16M152 0v16M24 212v16M152 212v16M0 24h16M160 24h16M0 204h16M160 204h16';
const CYAN_CIRCLE = { cx: 72, cy: 82, r: 28 };
const MAGENTA_CIRCLE = { cx: 104, cy: 82, r: 28 };
const YELLOW_CIRCLE = { cx: 88, cy: 110, r: 28 };

function OverprintedInks() {
  return (
    <>
      <Defs>
        <ClipPath id="cyan-ink">
          <Circle {...CYAN_CIRCLE} />
        </ClipPath>
        <ClipPath id="magenta-ink">
          <Circle {...MAGENTA_CIRCLE} />
        </ClipPath>
      </Defs>
      <Circle {...CYAN_CIRCLE} fill={inkColors.cyan} />
      <Circle {...MAGENTA_CIRCLE} fill={inkColors.magenta} />
      <Circle {...YELLOW_CIRCLE} fill={inkColors.yellow} />
      <Circle
        {...YELLOW_CIRCLE}
        fill={overprintColors.red}
        clipPath="url(#magenta-ink)"
      />
      <G clipPath="url(#cyan-ink)">
        <Circle {...MAGENTA_CIRCLE} fill={overprintColors.blue} />
        <Circle {...YELLOW_CIRCLE} fill={overprintColors.green} />
        <Circle
          {...YELLOW_CIRCLE}
          fill={inkColors.black}
          clipPath="url(#magenta-ink)"
        />
      </G>
      <Rect x={44} y={160} width={88} height={6} rx={3} fill={colors.primary} />
      <Rect x={44} y={174} width={56} height={6} rx={3} fill={colors.border} />
    </>
  );
}

/** A sheet between crop marks that shows `icon`, or else the process inks. */
export function SheetIllustration({ icon }) {
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.illustration, size]}>
      <Svg
        {...size}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={CROP_MARKS} stroke={colors.primary} strokeWidth={1.5} />
        <Rect x={26} y={27} width={128} height={180} fill={colors.divider} />
        <Rect x={24} y={24} width={128} height={180} fill={colors.surface} />
        {icon ? (
          <Rect
            x={34}
            y={34}
            width={108}
            height={160}
            fill="none"
            stroke={colors.accent}
            strokeDasharray="4 3"
          />
        ) : (
          <OverprintedInks />
        )}
      </Svg>
      {icon && <Icon name={icon} size={60 * scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
  },
});
