import { StyleSheet } from 'react-native';
import { radii } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Every press counts, because a stepper is tapped in quick succession. */
export function IconButton({
  icon,
  label,
  color,
  size = 24,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      isRepeatable
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={disabled ? 'track' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
