import moment from 'moment';
import { ISO_DATE_FORMAT } from '../format/format-date';

const FRIDAY = 5;
const BUSINESS_DAYS_PER_WEEK = 5;

// Dates are calendar days without a time, so UTC avoids daylight-saving shifts.
export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function isWeekend(date) {
  return moment.utc(date).isoWeekday() > FRIDAY;
}

/**
 * Counts `businessDays` from `startDate`, skipping Saturdays and Sundays. A
 * result on a weekend moves to Monday. Dates are YYYY-MM-DD.
 */
export function getReadyDate(startDate, businessDays) {
  const startWeekday = moment.utc(startDate).isoWeekday();
  // Business days from the Monday of the start week; a weekend counts from Friday.
  const businessDayIndex =
    startWeekday > FRIDAY
      ? FRIDAY - 1 + Math.max(businessDays, 1)
      : startWeekday - 1 + businessDays;
  const weekendCount = Math.floor(businessDayIndex / BUSINESS_DAYS_PER_WEEK);
  return addDays(
    startDate,
    businessDayIndex + 2 * weekendCount - (startWeekday - 1),
  );
}
