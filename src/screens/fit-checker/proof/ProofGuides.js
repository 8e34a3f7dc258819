import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import {
  formatSvgPath,
  getOutline,
} from '../../../domain/preflight/proof-guides';
import {
  BLEED_AREA_COLOR,
  getCasingStyle,
  GUIDE_STYLES,
  HIGHLIGHT_STYLE,
} from '../../../drawing/report/guide-styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// The path moves and the SVG view does not, so lines stay thin and sharp at any zoom.
function SheetPath({ polylines, transform, ...props }) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatSvgPath(polylines, transform.get()),
  }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

export function getStrokeProps({ color, width, dashes }) {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeDasharray: dashes,
  };
}

function GuideLine({ lineStyle, testID, ...props }) {
  return (
    <>
      <SheetPath {...props} {...getStrokeProps(getCasingStyle(lineStyle))} />
      <SheetPath {...props} {...getStrokeProps(lineStyle)} testID={testID} />
    </>
  );
}

/** Draws the result of getProofGuides, and outlines `highlightRects`. */
export function ProofGuides({ guides, bleedArea, highlightRects, transform }) {
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.overlay}>
      <SheetPath
        polylines={bleedArea}
        transform={transform}
        fill={BLEED_AREA_COLOR}
        fillRule="evenodd"
      />
      {guides.map(({ name, polylines }) => (
        <GuideLine
          key={name}
          polylines={polylines}
          transform={transform}
          lineStyle={GUIDE_STYLES[name]}
          testID={`${name}-guide`}
        />
      ))}
      {highlightRects.length > 0 && (
        <GuideLine
          polylines={highlightRects.map(getOutline)}
          transform={transform}
          lineStyle={HIGHLIGHT_STYLE}
          testID="proof-highlights"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
