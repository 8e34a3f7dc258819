import { StyleSheet, View } from 'react-native';
import { Surface } from '@react-native-material/core';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics, radii, shadows, spacing } from '../theme';

/** The bar pinned under a screen's content. Its children sit side by side. */
export function BottomBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <Surface
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.bar,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: metrics.readableWidth,
    paddingHorizontal: spacing.lg,
  },
});
