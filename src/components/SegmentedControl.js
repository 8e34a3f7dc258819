import { StyleSheet, View } from 'react-native';
import { colors, metrics, shadows, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Chooses one of `values`. `labels` maps each value to its text. */
export function SegmentedControl({
  label,
  values,
  labels,
  value,
  onChange,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {values.map(segmentValue => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segmentValue)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                color={isSelected ? 'primary' : 'textSecondary'}
                isBold={isSelected}
                style={styles.label}
              >
                {labels[segmentValue]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const RADIUS = metrics.touchTarget / 2;

const styles = StyleSheet.create({
  // Segments wrap onto a second line at large text sizes.
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: 60,
    padding: spacing.xs,
    borderRadius: RADIUS,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  selectedPill: { backgroundColor: colors.surface, boxShadow: shadows.control },
  label: { fontSize: 14 },
});
