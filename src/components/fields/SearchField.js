import { StyleSheet, TextInput, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { fieldStyles } from './FieldFrame';

export function SearchField({ label, value, onChange, onFocus, style }) {
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={commonStrings.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
