import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { formatDimensions } from '../../domain/format/format-length';
import { getTrimSize } from '../../domain/jobs/job-options';
import { selectUnits } from '../../store/data-slice';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { optionStrings } from '../../strings/options';
import { spacing } from '../../theme';
import { OptionSlider } from './OptionSlider';
import { QuantityControl } from './QuantityControl';

export function SlidersCard() {
  const units = useSelector(selectUnits);
  const orientation = useSelector(state => selectWorkingJob(state).orientation);
  return (
    <Card style={styles.card}>
      <OptionSlider
        group="sizes"
        label={calculatorStrings.size}
        describeOption={size =>
          formatDimensions(getTrimSize(size, orientation), units)
        }
        testID="size-slider"
      />
      <OptionSlider
        group="papers"
        label={calculatorStrings.paper}
        describeOption={optionStrings.formatWeight}
        testID="paper-slider"
      />
      <OptionSlider
        group="colorModes"
        label={calculatorStrings.color}
        describeOption={optionStrings.formatSides}
        testID="color-slider"
      />
      <QuantityControl />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
});
