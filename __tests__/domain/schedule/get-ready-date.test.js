import fc from 'fast-check';
import {
  addDays,
  getReadyDate,
  isWeekend,
} from '../../../src/domain/schedule/get-ready-date';
import readyDateCases from '../../../test/cases/ready-dates.json';

function countDayByDay(startDate, businessDays) {
  let date = startDate;
  let remainingDays = businessDays;
  while (remainingDays > 0 || isWeekend(date)) {
    date = addDays(date, 1);
    remainingDays -= isWeekend(date) ? 0 : 1;
  }
  return date;
}

it.each(readyDateCases)(
  '$startDate + $businessDays is $expectedDate',
  ({ startDate, businessDays, expectedDate }) => {
    expect(getReadyDate(startDate, businessDays)).toBe(expectedDate);
  },
);

it.each([
  ['Friday', 1, '2027-01-15'],
  ['Saturday', 0, '2027-01-16'],
  ['Saturday', 1, '2027-01-16'],
])('%s + %d is Monday', (_, businessDays, startDate) => {
  expect(getReadyDate(startDate, businessDays)).toBe('2027-01-18');
});

it('agrees with counting one day at a time', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(365), (dayOffset, businessDays) => {
      const startDate = addDays('2026-01-01', dayOffset);
      expect(getReadyDate(startDate, businessDays)).toBe(
        countDayByDay(startDate, businessDays),
      );
    }),
  );
});
