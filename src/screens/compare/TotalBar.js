import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

const BAR_HEIGHT = 8;
const MARKER_HEIGHT = 16;
const MARKER_WIDTH = 2;

/** Draws `total` on a scale up to `maxTotal`, with a mark where `budget` falls. */
export function TotalBar({ total, maxTotal, budget, color }) {
  const getOffset = amount =>
    amount > 0 ? `${(100 * amount) / maxTotal}%` : 0;
  return (
    <View aria-hidden style={styles.scale}>
      <View
        style={[
          styles.bar,
          { width: getOffset(total), backgroundColor: color },
        ]}
        testID="total-bar"
      />
      {budget !== null && budget <= maxTotal && (
        <View
          style={[styles.marker, { left: getOffset(budget) }]}
          testID="budget-marker"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: BAR_HEIGHT },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_HEIGHT) / 2,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
});
