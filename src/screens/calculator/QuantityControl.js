import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Field } from '../../components/fields/Field';
import { Slider, THUMB_SIZE } from '../../components/Slider';
import { Caption, Text } from '../../components/Text';
import { formatEditableNumber } from '../../domain/format/format-number';
import { parseQuantity } from '../../domain/format/parse-number';
import {
  getQuantityStepIndex,
  QUANTITY_STEPS,
} from '../../domain/pricing/quantity-steps';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { jobStrings } from '../../strings/job';
import { colors, fonts, spacing } from '../../theme';

const SCALE_LABEL_WIDTH = 40;

const Scale = memo(function QuantityScale() {
  return (
    <View aria-hidden style={styles.scale}>
      {calculatorStrings.quantityScale.map(label => (
        <Caption
          key={label}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.scaleLabel}
        >
          {label}
        </Caption>
      ))}
    </View>
  );
});

export function QuantityControl() {
  const dispatch = useDispatch();
  const quantity = useSelector(state => selectWorkingJob(state).quantity);
  const setQuantity = value => dispatch(editJob({ quantity: value }));
  return (
    <View style={styles.control}>
      <Field
        label={calculatorStrings.exactQuantity}
        inlineLabel={
          <Text color="textSecondary">{calculatorStrings.quantity}</Text>
        }
        value={quantity}
        onChange={setQuantity}
        parse={parseQuantity}
        format={formatEditableNumber}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
        testID="quantity-field"
      />
      <View style={styles.slider}>
        <Slider
          label={calculatorStrings.quantity}
          valueText={jobStrings.formatCopyCount(quantity)}
          stopCount={QUANTITY_STEPS.length}
          index={getQuantityStepIndex(quantity)}
          onChange={index => setQuantity(QUANTITY_STEPS[index])}
          testID="quantity-slider"
        />
        <Scale />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg },
  input: { textAlign: 'right', fontFamily: fonts.bold, color: colors.primary },
  slider: { marginHorizontal: -spacing.xs },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: (THUMB_SIZE - SCALE_LABEL_WIDTH) / 2,
    marginVertical: -spacing.xs,
  },
  scaleLabel: { width: SCALE_LABEL_WIDTH, fontSize: 12 },
});
