import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../theme';

// A phone may decode an image at its layout size. The sheet is laid out this
// large and scaled down, so that zooming in shows all of the preview's pixels.
const LAYOUT_LONG_SIDE = 1024;
// In points on screen, at any zoom.
const PAPER_INSET = 1;

/**
 * The paper inside `visibleRect`, with the image at `imageUrl` (if any) centred
 * to cover `bleedRect`, which is getProofGeometry's placement.
 */
export function ProofSheet({ imageUrl, bleedRect, visibleRect, transform }) {
  const pointsPerMm =
    LAYOUT_LONG_SIDE / Math.max(bleedRect.width, bleedRect.height);
  const getLayoutSize = rect => ({
    width: rect.width * pointsPerMm,
    height: rect.height * pointsPerMm,
  });
  const imageOffset = {
    left: -visibleRect.x * pointsPerMm,
    top: -visibleRect.y * pointsPerMm,
  };
  const cameraStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return {
      transform: [
        { translateX: x + visibleRect.x * scale },
        { translateY: y + visibleRect.y * scale },
        { scale: scale / pointsPerMm },
      ],
    };
  });
  // An antialiased edge would blend with paper under it and show a pale line.
  const paperStyle = useAnimatedStyle(() => {
    const shrinkageMm = (2 * PAPER_INSET) / transform.get().scale;
    return {
      transform: [
        { scaleX: 1 - shrinkageMm / visibleRect.width },
        { scaleY: 1 - shrinkageMm / visibleRect.height },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.sheet, getLayoutSize(visibleRect), cameraStyle]}
      testID="proof-sheet"
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.paper, paperStyle]}
      />
      {imageUrl && (
        <Image
          source={{ uri: imageUrl }}
          resizeMode="cover"
          style={[getLayoutSize(bleedRect), imageOffset]}
          testID="proof-image"
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    transformOrigin: 'left top',
  },
  paper: { backgroundColor: colors.surface },
});
