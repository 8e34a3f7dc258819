import { useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Pressable } from '@react-native-material/core';
import { NavigationContext } from '@react-navigation/native';
import { colors, metrics } from '../theme';
import { useDoubleTapFilter } from './hooks/use-double-tap-filter';

// Material's third effect, 'ripple', throws on a fast tap.
const PRESS_EFFECT = Platform.OS === 'android' ? 'android-ripple' : 'highlight';

/**
 * The base of every tappable control: press feedback, a 44 pt target and one
 * action for a double tap, unless the control `isRepeatable`.
 */
export function Touchable({
  role = 'button',
  isRepeatable,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  // Undefined for a dialog, which belongs to no screen.
  const navigation = useContext(NavigationContext);
  const acceptPress = useDoubleTapFilter({ isRepeatable });
  // A screen still receives touches while the next one slides over it.
  const isScreenActive = () => navigation?.isFocused() ?? true;

  function handlePress(event) {
    if (isScreenActive() && acceptPress(event)) {
      onPress();
    }
  }

  function handleLongPress() {
    if (isScreenActive()) {
      onLongPress();
    }
  }

  return (
    <Pressable
      role={role}
      pressEffect={PRESS_EFFECT}
      pressEffectColor={colors.inactive}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={[styles.touchable, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchable: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    overflow: 'hidden',
  },
});
