import { Platform, StyleSheet } from 'react-native';
import { Pressable } from '@react-native-material/core';
import { colors, metrics } from '../theme';

// Material's third effect, 'ripple', throws on a fast tap.
const PRESS_EFFECT = Platform.OS === 'android' ? 'android-ripple' : 'highlight';

/** The base of every tappable control: press feedback and a 44 pt target. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      pressEffect={PRESS_EFFECT}
      pressEffectColor={colors.inactive}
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
