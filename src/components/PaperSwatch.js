import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, inkColors } from '../theme';

const VIEW_SIZE = 64;

/** A repeatable pseudo-random number from 0 to `scale`. */
function getJitter(seed, scale) {
  return Number(((Math.abs(Math.sin(seed) * 1e4) % 1) * scale).toFixed(1));
}

/** Scatters `count` bent strokes that reach up to `length` along each axis. */
function scatterStrokes(count, length) {
  return Array.from({ length: count }, (_, index) => {
    const seed = 7 * (count + index);
    const [x, y] = [1, 2].map(step => getJitter(seed + step, VIEW_SIZE));
    const [dx, dy] = [3, 4].map(
      step => getJitter(seed + step, 2 * length) - length,
    );
    const curve = [dx / 2, 0, dx, dy].map(value => value.toFixed(1));
    return `M${x} ${y}q${curve.join(' ')}`;
  }).join('');
}

/** Crosses the swatch in both directions with threads about `pitch` apart. */
function weaveThreads(pitch) {
  return Array.from({ length: Math.ceil(VIEW_SIZE / pitch) }, (_, index) => {
    const [x, y] = [1, 2].map(
      step => index * pitch + getJitter(2 * index + step, pitch / 2),
    );
    return `M0 ${y}h${VIEW_SIZE}M${x} 0v${VIEW_SIZE}`;
  }).join('');
}

const STROKES_BY_TEXTURE = {
  smooth: [],
  felt: [
    { d: scatterStrokes(170, 2.5), strokeOpacity: 0.045, strokeWidth: 2.4 },
    { d: scatterStrokes(110, 2), strokeOpacity: 0.06, strokeWidth: 1 },
  ],
  linen: [
    { d: weaveThreads(2), strokeOpacity: 0.07, strokeWidth: 0.6 },
    { d: weaveThreads(5), strokeOpacity: 0.08, strokeWidth: 0.6 },
  ],
  recycled: [
    { d: scatterStrokes(36, 0.6), strokeOpacity: 0.45, strokeWidth: 0.9 },
    { d: scatterStrokes(80, 2.5), strokeOpacity: 0.2, strokeWidth: 0.35 },
  ],
};

// A highlight on white paper is drawn by shading what surrounds it.
const SHEENS_BY_COATING = {
  uncoated: { opacity: 0, spread: 0.4 },
  matte: { opacity: 0.03, spread: 0.4 },
  silk: { opacity: 0.07, spread: 0.3 },
  gloss: { opacity: 0.11, spread: 0.11 },
};
const HIGHLIGHT_OFFSET = 0.42;
const HIGHLIGHT_HALF_WIDTH = 0.05;

/** A small sample of a paper. It is SVG because lists show many at once. */
export const PaperSwatch = memo(function Swatch({
  paper,
  size,
  radius = size / 2,
}) {
  const gradientId = useId();
  const { opacity, spread } = SHEENS_BY_COATING[paper.coating];
  const sheenStops = [
    [-spread, opacity],
    [-HIGHLIGHT_HALF_WIDTH, 0],
    [HIGHLIGHT_HALF_WIDTH, 0],
    [spread, opacity],
  ];
  return (
    <View
      aria-hidden
      style={[
        styles.swatch,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: paper.tint,
        },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.8">
            {sheenStops.map(([distance, stopOpacity]) => (
              <Stop
                key={distance}
                offset={HIGHLIGHT_OFFSET + distance}
                stopColor={inkColors.black}
                stopOpacity={stopOpacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        {STROKES_BY_TEXTURE[paper.texture].map((stroke, index) => (
          <Path
            key={index}
            {...stroke}
            stroke={inkColors.black}
            strokeLinecap="round"
            fill="none"
          />
        ))}
        <Rect
          width={VIEW_SIZE}
          height={VIEW_SIZE}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden', borderWidth: 1, borderColor: colors.track },
});
