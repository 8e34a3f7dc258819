import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldFrame, fieldStyles } from '../../components/fields/FieldFrame';
import { useParsedInput } from '../../components/fields/use-parsed-input';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Heading } from '../../components/Text';
import {
  getNextPageCount,
  getPreviousPageCount,
  parsePageCount,
  UNKNOWN_PAGE_COUNT,
} from '../../domain/folding/page-count';
import { foldStrings } from '../../strings/fold';
import { colors, fonts, spacing } from '../../theme';

const INPUT_BOX_WIDTH = 70;

const formatPageCount = pageCount =>
  pageCount === UNKNOWN_PAGE_COUNT ? '' : String(pageCount);

/** A stepper around a field. Its message shows at once, as the price goes at once. */
export function PageCountCard({ pageCount, onChange, onLayout }) {
  const { fontScale } = useWindowDimensions();
  const { inputProps } = useParsedInput({
    value: pageCount,
    onChange,
    parse: parsePageCount,
    format: formatPageCount,
  });
  const { problem } = parsePageCount(inputProps.value);
  const getStepProps = steppedCount => ({
    disabled: steppedCount === pageCount,
    onPress: () => onChange(steppedCount),
    style: styles.stepButton,
  });
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <FieldFrame
        hint={foldStrings.pageCountHint}
        error={problem && foldStrings.describePageCountProblem(problem)}
      >
        <Row style={styles.row}>
          <Heading>{foldStrings.pages}</Heading>
          <Row style={styles.stepper}>
            <IconButton
              icon="minus"
              label={foldStrings.fewerPages}
              {...getStepProps(getPreviousPageCount(pageCount))}
            />
            <View
              style={[
                fieldStyles.box,
                { width: INPUT_BOX_WIDTH * fontScale },
                problem && styles.invalidBox,
              ]}
            >
              <TextInput
                {...inputProps}
                aria-label={foldStrings.pageCount}
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
                style={[fieldStyles.input, styles.input]}
                testID="page-count-field"
              />
            </View>
            <IconButton
              icon="plus"
              label={foldStrings.morePages}
              {...getStepProps(getNextPageCount(pageCount))}
            />
          </Row>
        </Row>
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stepper: { gap: spacing.sm },
  stepButton: { backgroundColor: colors.background },
  invalidBox: { borderColor: colors.fail },
  input: { textAlign: 'center', fontFamily: fonts.bold, color: colors.primary },
});
