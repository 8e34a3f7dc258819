import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption, Text } from '../../components/Text';
import { formatLongDate } from '../../domain/format/format-date';
import { getScheduleDays } from '../../domain/schedule/get-schedule-days';
import { turnaroundStrings } from '../../strings/turnaround';
import { colors, radii, spacing } from '../../theme';

const DAY_SIZE = 34;
const SEPARATOR_HEIGHT = 16;
const FONT_SCALE_LIMIT = 1.3;
const HATCH_PATH = Array.from(
  { length: 11 },
  (_, index) => `M${index * 6} 0l-${DAY_SIZE} ${DAY_SIZE}`,
).join('');
const TEXT_COLORS_BY_KIND = {
  today: 'text',
  production: 'primary',
  weekend: 'textSecondary',
  ready: 'onPrimary',
  later: 'text',
};

const Weekday = memo(function WeekdayLabel({ date }) {
  return (
    <Caption
      isCentered
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      style={styles.weekday}
    >
      {turnaroundStrings.formatWeekday(date)}
    </Caption>
  );
});

const Day = memo(function ScheduleDay({ date, kind }) {
  return (
    <View style={[styles.day, styles[kind]]}>
      {kind === 'weekend' && (
        <Svg width={DAY_SIZE} height={DAY_SIZE} style={StyleSheet.absoluteFill}>
          <Path d={HATCH_PATH} stroke={colors.track} strokeWidth={1.5} />
        </Svg>
      )}
      <Text
        color={TEXT_COLORS_BY_KIND[kind]}
        isBold={kind === 'today' || kind === 'ready'}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        testID={`${kind}-day`}
      >
        {turnaroundStrings.formatDayOfMonth(date)}
      </Text>
    </View>
  );
});

function Week({ days }) {
  return (
    <View style={styles.week}>
      {days.map(day => (
        <Day key={day.date} {...day} />
      ))}
    </View>
  );
}

/** Separates two weeks, at the same height with and without a `label`. */
function WeekSeparator({ label }) {
  return (
    <View style={styles.separator}>
      {label && (
        <>
          <View style={styles.rule} />
          <Caption maxFontSizeMultiplier={1} style={styles.separatorLabel}>
            {label}
          </Caption>
          <View style={styles.rule} />
        </>
      )}
    </View>
  );
}

/** The days from `today` to `readyDate`, with the skipped weekends hatched. */
export function DayStrip({ today, readyDate, latestDate }) {
  const { weeks, hasGap } = getScheduleDays({ today, readyDate, latestDate });
  const [firstWeek, lastWeek] = weeks;
  const description = turnaroundStrings.describeSchedule(
    formatLongDate(today, today),
    formatLongDate(readyDate, today),
  );
  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.week}>
        {firstWeek.map(({ date }) => (
          <Weekday key={date} date={date} />
        ))}
      </View>
      <Week days={firstWeek} />
      {lastWeek && (
        <>
          <WeekSeparator
            label={
              hasGap &&
              turnaroundStrings.formatOmittedWeeks(today, lastWeek[0].date)
            }
          />
          <Week days={lastWeek} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: SEPARATOR_HEIGHT,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  separatorLabel: { fontSize: 12, lineHeight: SEPARATOR_HEIGHT },
  weekday: { width: DAY_SIZE, marginBottom: spacing.xs, fontSize: 12 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DAY_SIZE,
    height: DAY_SIZE,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  production: { backgroundColor: colors.selected },
  ready: { backgroundColor: colors.primary },
});
