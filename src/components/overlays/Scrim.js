import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';

/** Dims what is behind an overlay. Screen readers use the overlay's own buttons. */
export function Scrim({ onPress }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0 },
});
