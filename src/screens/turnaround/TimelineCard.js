import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Slider } from '../../components/Slider';
import { SliderStopLabels } from '../../components/SliderStopLabels';
import { SurchargeHeader } from '../../components/SurchargeHeader';
import { selectJobOptions } from '../../store/working-job-selectors';
import { optionStrings } from '../../strings/options';
import { turnaroundStrings } from '../../strings/turnaround';

const MAX_LABEL_COUNT = 4;

/** A slider over `tiers`, which are ordered fastest first. */
export function TimelineCard({ tiers, onSelect }) {
  const selectedTier = useSelector(
    state => selectJobOptions(state).turnaroundTier,
  );
  const labelledTiers =
    tiers.length > MAX_LABEL_COUNT ? [tiers[0], tiers.at(-1)] : tiers;
  const businessDays = optionStrings.formatBusinessDays(selectedTier);
  return (
    <Card style={styles.card}>
      <SurchargeHeader
        title={selectedTier.label}
        detail={businessDays}
        lineKey="turnaround"
        surchargeText={turnaroundStrings.formatSurcharge(
          selectedTier.surchargePct,
        )}
      />
      {tiers.length > 1 && (
        <>
          <Slider
            label={turnaroundStrings.title}
            valueText={`${selectedTier.label}, ${businessDays}`}
            stopCount={tiers.length}
            index={tiers.indexOf(selectedTier)}
            onChange={index => onSelect(tiers[index])}
            testID="turnaround-slider"
          />
          <SliderStopLabels
            stops={labelledTiers.map(tier => ({
              title: tier.label,
              detail: optionStrings.formatDays(tier),
            }))}
            index={labelledTiers.indexOf(selectedTier)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
