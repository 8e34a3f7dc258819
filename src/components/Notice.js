import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Fill } from './Row';
import { Text } from './Text';

const ICONS_BY_TONE = {
  info: 'information-outline',
  pass: 'check-circle-outline',
  warn: 'alert-outline',
  fail: 'alert-circle-outline',
};

/** A tinted message with optional `actions`, each `{ label, onPress }`. */
export function Notice({
  tone = 'info',
  title,
  message,
  actions = [],
  testID,
}) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]} testID={testID}>
      <Icon name={ICONS_BY_TONE[tone]} size={20} color={color} />
      <Fill>
        {title && (
          <Text color={color} isBold>
            {title}
          </Text>
        )}
        {message && <Text color={color}>{message}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                variant="link"
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  action: { maxWidth: '100%', paddingVertical: spacing.sm },
});
