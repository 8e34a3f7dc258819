import { StyleSheet } from 'react-native';
import { radii } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
