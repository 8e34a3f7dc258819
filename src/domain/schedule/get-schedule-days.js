import moment from 'moment';
import { addDays, isWeekend } from './get-ready-date';

const DAYS_PER_WEEK = 7;

export function countDays(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

function getDayKind(date, today, readyDate) {
  if (date === readyDate) {
    return 'ready';
  }
  if (date === today) {
    return 'today';
  }
  if (isWeekend(date)) {
    return 'weekend';
  }
  return date < readyDate ? 'production' : 'later';
}

/**
 * Lists days as `{ date, kind }` in rows of seven: the row that starts `today`
 * and, if `latestDate` is beyond it, a second row that reaches `readyDate`. The
 * row count is thus the same for every ready date up to `latestDate`. `hasGap`
 * says that weeks between the rows are omitted.
 */
export function getScheduleDays({ today, readyDate, latestDate }) {
  const getWeekIndex = date =>
    Math.floor(countDays(today, date) / DAYS_PER_WEEK);
  const readyWeekIndex = getWeekIndex(readyDate);
  const weekIndexes =
    getWeekIndex(latestDate) === 0 ? [0] : [0, Math.max(readyWeekIndex, 1)];
  const weeks = weekIndexes.map(weekIndex =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const date = addDays(today, weekIndex * DAYS_PER_WEEK + dayIndex);
      return { date, kind: getDayKind(date, today, readyDate) };
    }),
  );
  return { weeks, hasGap: readyWeekIndex > 1 };
}
