import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { Caption, FittedText } from '../../components/Text';
import { formatLongDate } from '../../domain/format/format-date';
import { getReadyDate } from '../../domain/schedule/get-ready-date';
import { countDays } from '../../domain/schedule/get-schedule-days';
import { selectToday } from '../../store/session-slice';
import { selectReadyDate } from '../../store/working-job-selectors';
import { turnaroundStrings } from '../../strings/turnaround';
import { spacing } from '../../theme';
import { DayStrip } from './DayStrip';

/** Keeps one height for every tier, so that the slider below it stays in place. */
export function ReadyDateCard({ slowestTier }) {
  const today = useSelector(selectToday);
  const readyDate = useSelector(selectReadyDate);
  return (
    <Card>
      <View>
        <Caption>
          {turnaroundStrings.formatLeadTime(countDays(today, readyDate))}
        </Caption>
        <FittedText variant="display" color="primary" testID="ready-date">
          {formatLongDate(readyDate, today)}
        </FittedText>
      </View>
      <DayStrip
        today={today}
        readyDate={readyDate}
        latestDate={getReadyDate(today, slowestTier.businessDays)}
      />
      <Row style={styles.note}>
        <Icon name="information-outline" size={15} color="textSecondary" />
        <Fill>
          <Caption>
            <Caption isBold>{turnaroundStrings.businessDaysOnly}</Caption>{' '}
            {turnaroundStrings.holidayNote}
          </Caption>
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
