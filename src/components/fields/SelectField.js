import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles } from './FieldFrame';

/** Shows a chosen `value`; `onPress` opens the list of choices. */
export function SelectField({ label, value, onPress, testID }) {
  return (
    <FieldFrame label={label}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.box]}
        testID={testID}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon name="chevron-down" size={20} color="text" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: 0, paddingRight: spacing.xs },
  value: { flexShrink: 1, paddingVertical: spacing.xs },
});
