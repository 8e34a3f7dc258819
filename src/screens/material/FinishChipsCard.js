import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { FinishListButton } from '../../components/FinishList';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { useFinishToggle } from '../../components/hooks/use-finish-toggle';
import { Caption } from '../../components/Text';
import { getExampleKinds } from '../../domain/material/finish-kinds';
import { selectPriceList } from '../../store/data-slice';
import { selectJobOptions } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { materialStrings } from '../../strings/material';
import { spacing } from '../../theme';

// Each chip prices the job, so a long list shows only its first finishes and
// then, up to the maximum, those that are on.
const LEADING_CHIP_COUNT = 8;
const MAX_CHIP_COUNT = 12;

function FinishChip({ finish }) {
  const { isOn, changes, toggle } = useFinishToggle(finish);
  const { differenceText } = useAlternativePrice(changes);
  return (
    <Chip
      role="checkbox"
      label={finish.label}
      detail={isOn ? '' : differenceText}
      icon={isOn ? 'check' : undefined}
      isSelected={isOn}
      onPress={toggle}
    />
  );
}

export function FinishChipsCard() {
  const { finishes } = useSelector(selectPriceList);
  const { finishes: jobFinishes } = useSelector(selectJobOptions);
  if (finishes.length === 0) {
    return null;
  }
  const listedFinishes = finishes
    .filter(
      (finish, index) =>
        index < LEADING_CHIP_COUNT || jobFinishes.includes(finish),
    )
    .slice(0, MAX_CHIP_COUNT);
  const exampleKinds = getExampleKinds(jobFinishes);
  const undrawnFinishes = jobFinishes.filter(({ kind }) => kind === 'other');
  return (
    <Card style={styles.card}>
      <ChipGroup role="group" aria-label={calculatorStrings.finishes}>
        {listedFinishes.map(finish => (
          <FinishChip key={finish.id} finish={finish} />
        ))}
      </ChipGroup>
      {exampleKinds.length > 0 && (
        <Caption>{materialStrings.formatExampleNote(exampleKinds)}</Caption>
      )}
      {undrawnFinishes.length > 0 && (
        <Caption>{materialStrings.formatUndrawnNote(undrawnFinishes)}</Caption>
      )}
      {finishes.length > LEADING_CHIP_COUNT && (
        <FinishListButton finishes={finishes} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
