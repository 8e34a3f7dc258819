import moment from 'moment';
import { formatPercent } from '../domain/format/format-number';
import { formatCount } from './common';

export const turnaroundStrings = {
  title: 'Turnaround',
  formatLeadTime: dayCount =>
    dayCount === 0
      ? 'Ready today'
      : `Ready in ${formatCount(dayCount, 'calendar day')}, on`,
  businessDaysOnly: 'Business days only',
  holidayNote: '· allow for holidays',
  formatWeekday: date => moment.utc(date).format('ddd'),
  formatDayOfMonth: date => moment.utc(date).format('D'),
  formatOmittedWeeks: (startDate, endDate) =>
    `${moment.utc(endDate).diff(moment.utc(startDate), 'weeks')} weeks later`,
  describeSchedule: (today, readyDate) =>
    `Ordered ${today}, ready ${readyDate}. Saturdays and Sundays are skipped.`,
  formatSurcharge: surchargePct =>
    surchargePct === 0
      ? 'No surcharge'
      : `${formatPercent(surchargePct)} surcharge`,
};
