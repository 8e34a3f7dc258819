import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, metrics, radii, shadows, spacing } from '../theme';
import { useIsWideWindow } from './hooks/use-is-wide-window';
import { Row } from './Row';
import { PinnedTextScope } from './Text';

/**
 * The bar pinned under a screen's content. Its children sit side by side under
 * `header`. With `spansColumns`, it is as wide as a wide window's two columns.
 */
export function BottomBar({ header, spansColumns, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const maxWidth = spansColumns && isWide ? '100%' : metrics.readableWidth;
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={[styles.content, { maxWidth }]}>
        <PinnedTextScope>
          {header}
          <Row>{children}</Row>
        </PinnedTextScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  content: {
    width: '100%',
    paddingHorizontal: spacing.lg,
  },
});
