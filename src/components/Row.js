import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

// Holds a long word of body text.
export const MIN_TEXT_WIDTH = 104;

/** Lays out its children side by side, centred vertically. */
export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

/** A Row whose children move to the next line when they do not fit side by side. */
export function WrappingRow({ style, ...props }) {
  return <Row style={[styles.wrappingRow, style]} {...props} />;
}

/** The Fill of a WrappingRow. It needs `minWidth`, which grows with the font scale. */
export function WrappingFill({ minWidth = MIN_TEXT_WIDTH, style, ...props }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minWidth * fontScale;
  return (
    <View style={[styles.wrappingFill, { flexBasis }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: 0,
  },
  // With flexShrink as well, Yoga would ignore the basis and never wrap.
  wrappingFill: { flexGrow: 1, maxWidth: '100%' },
});
