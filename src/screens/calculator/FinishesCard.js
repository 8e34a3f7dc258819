import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Divider } from '../../components/Card';
import { FinishListButton, FinishRow } from '../../components/FinishList';
import { Heading } from '../../components/Text';
import { selectPriceList } from '../../store/data-slice';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { spacing } from '../../theme';

// Each visible row is repriced on every slider step, so a long list moves to a sheet.
const MAX_LISTED_FINISH_COUNT = 6;

const selectFinishIds = state => selectWorkingJob(state).finishIds;

export function FinishesCard() {
  const { finishes } = useSelector(selectPriceList);
  const finishIds = useSelector(selectFinishIds);
  if (finishes.length === 0) {
    return null;
  }
  const listedFinishes = finishes.filter(
    (finish, index) =>
      index < MAX_LISTED_FINISH_COUNT || finishIds.includes(finish.id),
  );
  return (
    <Card style={styles.card}>
      <Heading style={styles.heading}>{calculatorStrings.finishes}</Heading>
      {listedFinishes.map((finish, index) => (
        <View key={finish.id}>
          {index > 0 && <Divider />}
          <FinishRow finish={finish} />
        </View>
      ))}
      {finishes.length > MAX_LISTED_FINISH_COUNT && (
        <FinishListButton finishes={finishes} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg },
});
