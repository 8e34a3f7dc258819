import moment from 'moment';

/** The format of every calendar date in the app. */
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Formats a YYYY-MM-DD date as "Mon 18 Jan". */
export function formatShortDate(date) {
  return moment.utc(date).format('ddd D MMM');
}

/** Formats a YYYY-MM-DD date as "Monday 18 January", with the year unless `today` has it. */
export function formatLongDate(date, today) {
  const isSameYear = moment.utc(date).isSame(moment.utc(today), 'year');
  return moment
    .utc(date)
    .format(isSameYear ? 'dddd D MMMM' : 'dddd D MMMM YYYY');
}

/** Formats a YYYY-MM-DD date as "18 January 2027". */
export function formatDateWithYear(date) {
  return moment.utc(date).format('D MMMM YYYY');
}
