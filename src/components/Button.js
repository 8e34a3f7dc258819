import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, metrics, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', styleName: 'filled' },
  secondary: { color: 'primary', styleName: 'outlined' },
  destructive: { color: 'fail', styleName: 'outlined' },
  // Looks inactive but still answers a tap, so that it can say what is missing.
  blocked: { color: 'textSecondary', styleName: 'blocked' },
  link: { color: 'link', styleName: 'link' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  style,
  ...props
}) {
  const { color, styleName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, styles[styleName], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === 'link' ? 'body' : 'heading'}
        color={color}
        isBold
        isCentered={variant !== 'link'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  filled: { backgroundColor: colors.primary },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  blocked: { backgroundColor: colors.control },
  link: {
    gap: spacing.xs,
    minHeight: metrics.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
