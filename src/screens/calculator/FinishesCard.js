import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { ToggleRow } from '../../components/ListRow';
import { ListSheet } from '../../components/overlays/ListSheet';
import { Heading } from '../../components/Text';
import { toggleFinish } from '../../domain/jobs/job';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { optionStrings } from '../../strings/options';
import { spacing } from '../../theme';

// Each visible row is repriced on every slider step, so a long list moves to a sheet.
const MAX_LISTED_FINISH_COUNT = 6;

const selectFinishIds = state => selectWorkingJob(state).finishIds;

function FinishRow({ finish }) {
  const dispatch = useDispatch();
  const priceList = useSelector(selectPriceList);
  const finishIds = useSelector(selectFinishIds);
  const changes = { finishIds: toggleFinish(finishIds, finish, priceList) };
  const { differenceText } = useAlternativePrice(changes);
  const isOn = finishIds.includes(finish.id);
  return (
    <ToggleRow
      title={finish.label}
      detail={optionStrings.finishRate(finish, priceList.currency)}
      value={isOn ? '' : differenceText}
      isOn={isOn}
      onToggle={() => dispatch(editJob(changes))}
    />
  );
}

export function FinishesCard() {
  const { finishes } = useSelector(selectPriceList);
  const finishIds = useSelector(selectFinishIds);
  const [isListOpen, setListOpen] = useState(false);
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
        <Button
          variant="link"
          label={calculatorStrings.showAllFinishes(finishes.length)}
          onPress={() => setListOpen(true)}
        />
      )}
      {isListOpen && (
        <ListSheet
          title={calculatorStrings.finishes}
          items={finishes}
          getSearchText={finish => finish.label}
          renderRow={finish => <FinishRow key={finish.id} finish={finish} />}
          onClose={() => setListOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg },
});
