import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/**
 * A column of cards that keeps its greatest height. Notices and breakdown lines
 * come and go during a drag, and content that shrinks while it is scrolled to its
 * end would move the sliders above it.
 */
export function NonShrinkingColumn({ children }) {
  const [minHeight, setMinHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    setMinHeight(height => Math.max(height, layout.height));
  }

  return (
    <View style={{ minHeight }}>
      <View onLayout={handleLayout} style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
