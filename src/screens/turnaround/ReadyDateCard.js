import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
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
          {turnaroundStrings.readyIn(countDays(today, readyDate))}
        </Caption>
        <Text
          variant="display"
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="ready-date"
        >
          {formatLongDate(readyDate, today)}
        </Text>
      </View>
      <DayStrip
        today={today}
        readyDate={readyDate}
        latestDate={getReadyDate(today, slowestTier.businessDays)}
      />
      <Row style={styles.note}>
        <Icon name="information-outline" size={15} color="textSecondary" />
        <Caption isBold>{turnaroundStrings.businessDaysOnly}</Caption>
        <Caption>{turnaroundStrings.holidayNote}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexWrap: 'wrap', columnGap: spacing.xs, rowGap: 0 },
});
