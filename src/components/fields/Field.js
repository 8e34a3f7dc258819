import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { describeFieldProblem } from '../../strings/fields';
import { colors } from '../../theme';
import { Row } from '../Row';
import { Caption, Text } from '../Text';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { useParsedInput } from './use-parsed-input';

const INLINE_BOX_WIDTH = 104;

/**
 * A labelled text input for a parsed value: see useParsedInput. With
 * `inlineLabel`, that element sits beside the input in place of the label.
 */
export function Field({
  label,
  inlineLabel,
  hint,
  prefix,
  suffix,
  value,
  onChange,
  parse,
  format = String,
  describeProblem = describeFieldProblem,
  style,
  ...textInputProps
}) {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  const { inputProps, error, notice, validationCount } = useParsedInput({
    value,
    onChange,
    parse,
    format,
  });

  function handleBlur() {
    setFocused(false);
    inputProps.onBlur();
  }

  const box = (
    <View
      style={[
        fieldStyles.box,
        inlineLabel && { width: INLINE_BOX_WIDTH * fontScale },
        isFocused && styles.focused,
        error && styles.invalid,
      ]}
    >
      {prefix && <Text color="textSecondary">{prefix}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        style={[fieldStyles.input, style]}
        {...textInputProps}
        {...inputProps}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
      />
      {suffix && <Caption>{suffix}</Caption>}
    </View>
  );

  return (
    <FieldFrame
      label={label}
      isLabelHidden={Boolean(inlineLabel)}
      hint={hint}
      error={error && describeProblem(error)}
      notice={notice && describeProblem(notice)}
      validationCount={validationCount}
    >
      {inlineLabel ? (
        <Row style={styles.inlineRow}>
          <View
            style={[
              styles.inlineLabel,
              { flexBasis: INLINE_BOX_WIDTH * fontScale },
            ]}
          >
            {inlineLabel}
          </View>
          {box}
        </Row>
      ) : (
        box
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.fail },
  inlineRow: { flexWrap: 'wrap' },
  inlineLabel: { flexGrow: 1, maxWidth: '100%' },
});
