import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, inkColors } from '../theme';

const VIEW_SIZE = 64;

/** Repeats `segment` at `count` evenly scattered points (the R2 sequence). */
function scatterSegment(segment, count) {
  return Array.from({ length: count }, (_, index) => {
    const [x, y] = [0.7549, 0.5698].map(step =>
      (((index * step) % 1) * VIEW_SIZE).toFixed(1),
    );
    return `M${x} ${y}${segment}`;
  }).join('');
}

const WEAVE_PATH = Array.from(
  { length: VIEW_SIZE / 4 },
  (_, index) => `M0 ${index * 4}h${VIEW_SIZE}M${index * 4} 0v${VIEW_SIZE}`,
).join('');

const TEXTURE_STROKES = {
  felt: {
    d: scatterSegment('q2 -2 4 0', 110),
    strokeOpacity: 0.09,
    strokeWidth: 1.6,
  },
  linen: { d: WEAVE_PATH, strokeOpacity: 0.09, strokeWidth: 1 },
  recycled: {
    d: scatterSegment('l1 .6', 45),
    strokeOpacity: 0.35,
    strokeWidth: 1,
  },
};

const SHEEN_OPACITIES = { uncoated: 0, matte: 0.03, silk: 0.07, gloss: 0.16 };

/** A small sample of a paper. It is SVG because lists show many at once. */
export const PaperSwatch = memo(function Swatch({
  paper,
  size,
  radius = size / 2,
}) {
  const gradientId = useId();
  const textureStroke = TEXTURE_STROKES[paper.texture];
  const shade = {
    stopColor: inkColors.black,
    stopOpacity: SHEEN_OPACITIES[paper.coating],
  };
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
            <Stop offset="0.15" {...shade} />
            <Stop offset="0.42" {...shade} stopOpacity={0} />
            <Stop offset="0.7" {...shade} />
          </LinearGradient>
        </Defs>
        {textureStroke && (
          <Path
            {...textureStroke}
            stroke={inkColors.black}
            strokeLinecap="round"
            fill="none"
          />
        )}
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
