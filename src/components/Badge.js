import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../strings/job';
import { radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const STATUS_APPEARANCES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  checked: { tone: 'info', icon: 'check' },
  ready: { tone: 'pass', icon: 'check-all' },
};

/** `tone` is a key of the theme's tones. */
export function Badge({ label, icon, tone, testID }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="badge" color={color} style={styles.label} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

export const StatusBadge = memo(function JobStatusBadge({ status, testID }) {
  return (
    <Badge
      label={STATUS_LABELS[status]}
      testID={testID}
      {...STATUS_APPEARANCES[status]}
    />
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
