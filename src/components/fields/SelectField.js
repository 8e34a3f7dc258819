import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Fill } from '../Row';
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
        <Fill>
          <Text numberOfLines={1}>{value}</Text>
        </Fill>
        <Icon name="chevron-down" size={20} color="text" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingRight: spacing.xs },
});
