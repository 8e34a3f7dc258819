import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption, Text } from '../../components/Text';
import { formatLongDate } from '../../domain/format/format-date';
import { getScheduleDays } from '../../domain/schedule/get-schedule-days';
import { turnaroundStrings } from '../../strings/turnaround';
import { colors, radii, spacing } from '../../theme';

const DAY_SIZE = 34;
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
      {turnaroundStrings.weekday(date)}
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
        {turnaroundStrings.dayOfMonth(date)}
      </Text>
    </View>
  );
});

/** The days from `today` to `readyDate`, with the skipped weekends hatched. */
export function DayStrip({ today, readyDate, latestDate }) {
  const { weeks, hasGap } = getScheduleDays({ today, readyDate, latestDate });
  const description = turnaroundStrings.describeSchedule(
    formatLongDate(today, today),
    formatLongDate(readyDate, today),
  );
  return (
    <View accessible role="img" aria-label={description} style={styles.strip}>
      <View style={styles.week}>
        {weeks[0].map(({ date }) => (
          <Weekday key={date} date={date} />
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View
          key={weekIndex}
          style={[
            styles.week,
            weekIndex > 0 && styles.secondWeek,
            hasGap && styles.gap,
          ]}
        >
          {days.map(day => (
            <Day key={day.date} {...day} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  secondWeek: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  gap: { borderTopColor: colors.border },
  weekday: { width: DAY_SIZE, fontSize: 12 },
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
