import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { Slider } from '../../components/Slider';
import { SliderStopLabels } from '../../components/SliderStopLabels';
import { SurchargeHeader } from '../../components/SurchargeHeader';
import { INK_LEVELS } from '../../domain/ink/ink-tiers';
import { editJob } from '../../store/job-editor-thunks';
import { selectJobOptions } from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { INK_LEVEL_LABELS } from '../../strings/options';
import { priceListStrings } from '../../strings/price-list';

/** The slider over the ink levels, with the surcharge and each level's total. */
export function LevelCard() {
  const dispatch = useDispatch();
  const { inkTier } = useSelector(selectJobOptions);
  const pricesByLevel = {
    light: useAlternativePrice({ inkLevel: 'light' }),
    medium: useAlternativePrice({ inkLevel: 'medium' }),
    heavy: useAlternativePrice({ inkLevel: 'heavy' }),
  };
  const levelIndex = INK_LEVELS.indexOf(inkTier.level);
  const levelLabel = INK_LEVEL_LABELS[inkTier.level];
  const coverageLimit = priceListStrings.formatCoverageLimit(
    inkTier.coveragePct,
  );
  return (
    <Card style={styles.card}>
      <SurchargeHeader
        title={levelLabel}
        detail={coverageLimit}
        lineKey="ink"
        surchargeText={inkStrings.formatSurcharge(inkTier.surchargePct)}
      />
      <Slider
        label={inkStrings.title}
        valueText={`${levelLabel}, ${coverageLimit}`}
        stopCount={INK_LEVELS.length}
        index={levelIndex}
        onChange={index => dispatch(editJob({ inkLevel: INK_LEVELS[index] }))}
        testID="ink-slider"
      />
      <SliderStopLabels
        stops={INK_LEVELS.map(level => ({
          title: INK_LEVEL_LABELS[level],
          detail: pricesByLevel[level].totalText,
        }))}
        index={levelIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
