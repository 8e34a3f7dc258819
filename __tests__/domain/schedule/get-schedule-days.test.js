import { getScheduleDays } from '../../../src/domain/schedule/get-schedule-days';

const today = '2027-01-14';

it('marks the weekend between a Thursday and the next Monday', () => {
  const { weeks } = getScheduleDays({
    today,
    readyDate: '2027-01-18',
    latestDate: '2027-01-18',
  });
  expect(weeks.flat().map(day => day.kind)).toEqual([
    'today',
    'production',
    'weekend',
    'weekend',
    'ready',
    'later',
    'later',
  ]);
});

it('has a second row whenever the latest date needs one', () => {
  const { weeks } = getScheduleDays({
    today,
    readyDate: '2027-01-15',
    latestDate: '2027-01-21',
  });
  expect(weeks).toHaveLength(2);
});

it('omits the weeks before a distant ready date', () => {
  const { weeks, hasGap } = getScheduleDays({
    today,
    readyDate: '2027-03-01',
    latestDate: '2027-03-01',
  });
  expect([hasGap, weeks[1][0].date]).toEqual([true, '2027-02-25']);
});
