import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';
import { useIsShortWindow } from './hooks/use-is-short-window';
import { useIsWideWindow } from './hooks/use-is-wide-window';

const PREVIEW_HEIGHT_FRACTION = 0.42;
const SHORT_PREVIEW_HEIGHT_FRACTION = 0.36;
const MIN_CONTROLS_WIDTH = 380;
const MIN_CONTROLS_HEIGHT = 120;

function Backdrop() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="preview-backdrop" cx="35%" cy="25%" r="90%">
          <Stop offset="0" stopColor={colors.backdropLight} />
          <Stop offset="1" stopColor={colors.backdropDark} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#preview-backdrop)" />
    </Svg>
  );
}

/**
 * Pins a preview on the neutral backdrop: above `children` on a phone and beside
 * them in a wide window. `renderPreview` receives the area's `{ width, height }`.
 */
export function PreviewLayout({ renderPreview, children }) {
  const windowSize = useWindowDimensions();
  const [previewSize, setPreviewSize] = useState(null);
  const isWide = useIsWideWindow();
  const heightFraction = useIsShortWindow()
    ? SHORT_PREVIEW_HEIGHT_FRACTION
    : PREVIEW_HEIGHT_FRACTION;
  const phoneHeight = Math.round(windowSize.height * heightFraction);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setPreviewSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={[styles.layout, isWide && styles.wideLayout]}>
      <View
        onLayout={handleLayout}
        style={[
          styles.preview,
          isWide ? styles.widePreview : { height: phoneHeight },
        ]}
      >
        <Backdrop />
        {renderPreview(
          previewSize ?? { width: windowSize.width, height: phoneHeight },
        )}
      </View>
      <View style={isWide ? styles.wideControls : styles.controls}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  wideLayout: { flexDirection: 'row' },
  // The preview shrinks when the keyboard would leave no room for a field.
  preview: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.backdropDark,
  },
  controls: { flex: 1, minHeight: MIN_CONTROLS_HEIGHT },
  widePreview: { flex: 1 },
  wideControls: { width: '40%', minWidth: MIN_CONTROLS_WIDTH },
});
