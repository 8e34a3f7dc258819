import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { useDoubleTapFilter } from '../hooks/use-double-tap-filter';

/** Dims what is behind an overlay. Screen readers use the overlay's own buttons. */
export function Scrim({ onPress }) {
  const acceptPress = useDoubleTapFilter();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="scrim"
      onPress={event => acceptPress(event) && onPress()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0 },
});
