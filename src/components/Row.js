import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Lays out its children side by side, centred vertically. */
export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
