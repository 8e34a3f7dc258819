import { StyleSheet, TextInput, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame, fieldStyles } from '../../components/fields/FieldFrame';
import { useParsedInput } from '../../components/fields/use-parsed-input';
import { Icon } from '../../components/Icon';
import { JobThumbnail } from '../../components/JobThumbnail';
import { Fill, Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_JOB_NAME_LENGTH } from '../../domain/format/limits';
import { parseText } from '../../domain/format/parse-text';
import { PRODUCT_TYPES } from '../../domain/jobs/job';
import { editJob } from '../../store/job-editor-thunks';
import {
  selectJobOptions,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { describeFieldProblem } from '../../strings/fields';
import { jobStrings, PRODUCT_TYPE_LABELS } from '../../strings/job';
import {
  colors,
  fonts,
  fontScaleLimits,
  metrics,
  spacing,
  typography,
} from '../../theme';
import { fitCheckerTool } from '../fit-checker/fit-checker-tool';
import { useStatusAction } from '../fit-checker/use-status-action';

// Each part selects only what it shows, so a slider step renders few of them.
const selectProductType = state => selectWorkingJob(state).productType;

function selectThumbnailFields(state) {
  const { sizeId, orientation, paperId, designId } = selectWorkingJob(state);
  return { sizeId, orientation, paperId, designId };
}

function WorkingJobThumbnail() {
  return (
    <JobThumbnail job={useSelector(selectThumbnailFields, shallowEqual)} />
  );
}

function NameField() {
  const dispatch = useDispatch();
  const jobName = useSelector(state => selectWorkingJob(state).name);
  const productType = useSelector(selectProductType);
  const size = useSelector(state => selectJobOptions(state).size);
  const { inputProps, error } = useParsedInput({
    value: jobName,
    onChange: name => dispatch(editJob({ name })),
    parse: text => parseText(text, MAX_JOB_NAME_LENGTH),
    format: String,
  });
  return (
    <FieldFrame error={error && describeFieldProblem(error)}>
      <Row style={styles.nameRow}>
        <TextInput
          aria-label={calculatorStrings.jobName}
          placeholder={jobStrings.getDefaultName(size, productType)}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={fontScaleLimits.title}
          autoCorrect={false}
          returnKeyType="done"
          style={[fieldStyles.input, styles.nameContent, styles.name]}
          testID="job-name-field"
          {...inputProps}
        />
        <View style={styles.nameContent}>
          <Icon name="pencil-outline" size={18} color="textSecondary" />
        </View>
      </Row>
    </FieldFrame>
  );
}

function StatusButton({ validateFields }) {
  const navigation = useNavigation();
  const action = useStatusAction({
    onShowProblems: side =>
      navigation.navigate(fitCheckerTool.screenName, { side }),
  });
  return (
    action && (
      <Button
        variant="link"
        label={action.label}
        onPress={() => validateFields() && action.onPress()}
        style={styles.statusButton}
        testID="job-status-button"
      />
    )
  );
}

function ProductTypeControl() {
  const dispatch = useDispatch();
  const value = useSelector(selectProductType);
  return (
    <SegmentedControl
      label={calculatorStrings.productType}
      values={PRODUCT_TYPES}
      labels={PRODUCT_TYPE_LABELS}
      value={value}
      onChange={productType => dispatch(editJob({ productType }))}
    />
  );
}

/** "Re-check" and "Mark ready" store the job, so they wait for `validateFields()`. */
export function JobCard({ validateFields }) {
  const status = useSelector(state => selectWorkingJob(state).status);
  return (
    <Card style={styles.card}>
      <Row>
        <WorkingJobThumbnail />
        <Fill>
          <NameField />
          <Row style={styles.statusRow}>
            <StatusBadge status={status} testID="job-status" />
            <StatusButton validateFields={validateFields} />
          </Row>
        </Fill>
      </Row>
      <ProductTypeControl />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.md },
  nameRow: { gap: spacing.xs },
  // The row is as tall as its button, so the sliders stay put when that appears.
  statusRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    gap: 0,
    minHeight: metrics.touchTarget,
  },
  statusButton: { paddingHorizontal: spacing.xs },
  // The card's top padding is part of the input, to give it a 44 pt target.
  nameContent: { paddingTop: spacing.md },
  name: {
    fontFamily: fonts.bold,
    fontSize: typography.title.fontSize,
    color: colors.primary,
  },
});
