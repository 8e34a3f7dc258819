import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { shiftQuantityWindow } from '../../domain/pricing/quantity-window';
import { compareStrings } from '../../strings/compare';
import { spacing } from '../../theme';

/** Moves the quantity window `value` to smaller or larger quantities. */
export function QuantityPager({ value, onChange }) {
  const previousWindow = shiftQuantityWindow(value, -1);
  const nextWindow = shiftQuantityWindow(value, 1);
  return (
    <Row style={styles.pager}>
      {previousWindow.startIndex < value.startIndex && (
        <Button
          variant="link"
          isRepeatable
          icon="minus"
          label={compareStrings.fewerCopies}
          onPress={() => onChange(previousWindow)}
        />
      )}
      {nextWindow.startIndex > value.startIndex && (
        <Button
          variant="link"
          isRepeatable
          icon="plus"
          label={compareStrings.moreCopies}
          onPress={() => onChange(nextWindow)}
          style={styles.nextButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { flexWrap: 'wrap', gap: 0, paddingTop: spacing.xs },
  nextButton: { marginLeft: 'auto' },
});
