import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { materialStrings } from '../../strings/material';
import { spacing, tones } from '../../theme';

/** Marks the preview while there is advice, which can be scrolled out of sight. */
export function AdviceButton({ onPress }) {
  return (
    <IconButton
      icon="alert-outline"
      size={22}
      color={tones.warn.color}
      label={materialStrings.showAdvice}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    backgroundColor: tones.warn.fill,
  },
});
