import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { Row } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { suggestInkLevel } from '../../domain/ink/ink-tiers';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { spacing } from '../../theme';

/** The estimated coverage and its level, with a button to accept a level that differs from the job's. */
export function LevelSuggestion({ coveragePct }) {
  const dispatch = useDispatch();
  const inkLevel = suggestInkLevel(useSelector(selectPriceList), coveragePct);
  const isAccepted = useSelector(selectWorkingJob).inkLevel === inkLevel;
  const { differenceText } = useAlternativePrice({ inkLevel });
  return (
    <>
      <Row style={styles.summary}>
        <View style={styles.coverage}>
          <Text isBold>{inkStrings.formatCoverage(coveragePct)}</Text>
          <Caption>{inkStrings.coverageScale}</Caption>
        </View>
        {isAccepted ? (
          <Badge
            tone="pass"
            icon="check"
            label={inkStrings.describeMatchingLevel(inkLevel)}
          />
        ) : (
          <Badge
            tone="info"
            icon="lightbulb-outline"
            label={inkStrings.describeSuggestedLevel(inkLevel)}
          />
        )}
      </Row>
      {!isAccepted && (
        <Button
          variant="secondary"
          label={inkStrings.formatAcceptLevelLabel(inkLevel, differenceText)}
          onPress={() => dispatch(editJob({ inkLevel }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', gap: spacing.sm },
  coverage: { flexGrow: 1, maxWidth: '100%' },
});
