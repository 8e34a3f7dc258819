import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { MoneyField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Row, WrappingFill } from '../../components/Row';
import { Caption } from '../../components/Text';
import { formatShortDate } from '../../domain/format/format-date';
import { editConstraints, selectConstraints } from '../../store/compare-slice';
import { selectCurrency } from '../../store/data-slice';
import { compareStrings } from '../../strings/compare';
import { spacing } from '../../theme';
import { DeadlineSheet } from './DeadlineSheet';

const MIN_BUDGET_WIDTH = 110;
// More than half the card at 320 pt, which would cut off the month.
const MIN_DEADLINE_WIDTH = 130;

export function ConstraintsCard() {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  const { budget, deadline } = useSelector(selectConstraints);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function selectDeadline(date) {
    dispatch(editConstraints({ deadline: date }));
    setSheetOpen(false);
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.fields}>
        <WrappingFill minWidth={MIN_BUDGET_WIDTH}>
          <MoneyField
            label={compareStrings.budget}
            placeholder={compareStrings.noBudget}
            currency={currency}
            isOptional
            value={budget}
            onChange={value => dispatch(editConstraints({ budget: value }))}
          />
        </WrappingFill>
        <WrappingFill minWidth={MIN_DEADLINE_WIDTH}>
          <SelectField
            label={compareStrings.deadline}
            value={
              deadline ? formatShortDate(deadline) : compareStrings.noDeadline
            }
            onPress={() => setSheetOpen(true)}
          />
        </WrappingFill>
      </Row>
      {budget === null && deadline === null && (
        <Caption>{compareStrings.constraintsHint}</Caption>
      )}
      {isSheetOpen && (
        <DeadlineSheet
          selectedDeadline={deadline}
          onSelect={selectDeadline}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  fields: { flexWrap: 'wrap', alignItems: 'flex-start' },
});
