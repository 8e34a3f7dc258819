import { StyleSheet, View } from 'react-native';
import { colors, metrics, spacing } from '../theme';
import { Icon } from './Icon';
import { WrappingRow } from './Row';
import { FittedText, Text } from './Text';
import { Touchable } from './Touchable';

/** A pill-shaped choice. A `role` of 'radio' or 'checkbox' announces `isSelected`. */
export function Chip({
  label,
  detail,
  icon,
  isSelected = false,
  role,
  ...props
}) {
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={role && isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} />}
      <WrappingRow style={styles.text}>
        <Text
          color={isSelected ? 'primary' : 'text'}
          isBold={isSelected}
          style={styles.label}
        >
          {label}
        </Text>
        {Boolean(detail) && (
          <FittedText variant="caption" color="textSecondary">
            {detail}
          </FittedText>
        )}
      </WrappingRow>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup(props) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    // A full pill would cut the corners off a chip of several lines.
    borderRadius: metrics.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  text: { flexShrink: 1, columnGap: 6 },
  label: { maxWidth: '100%' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
