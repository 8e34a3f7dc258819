import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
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
      <Text
        color={isSelected ? 'primary' : 'text'}
        isBold={isSelected}
        style={styles.label}
      >
        {label}
      </Text>
      {Boolean(detail) && <Caption>{detail}</Caption>}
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
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
