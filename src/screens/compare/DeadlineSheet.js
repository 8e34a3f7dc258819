import { useSelector } from 'react-redux';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { ChoiceRow } from '../../components/ListRow';
import { ListSheet } from '../../components/overlays/ListSheet';
import { formatLongDate } from '../../domain/format/format-date';
import { sortTiersBySpeed } from '../../domain/price-list/price-list';
import { findOnTimeTier } from '../../domain/pricing/offers';
import { addDays, getReadyDate } from '../../domain/schedule/get-ready-date';
import { countDays } from '../../domain/schedule/get-schedule-days';
import { selectPriceList } from '../../store/data-slice';
import { selectToday } from '../../store/session-slice';
import { joinDetails } from '../../strings/common';
import { compareStrings } from '../../strings/compare';

const MIN_DAY_COUNT = 60;

/** Lists the offsets from `today` of every day up to the slowest tier's, at least. */
function getDayOffsets(today, tiers) {
  const slowestTier = sortTiersBySpeed(tiers).at(-1);
  const lastReadyDate = getReadyDate(today, slowestTier.businessDays);
  const length = Math.max(MIN_DAY_COUNT, countDays(today, lastReadyDate) + 1);
  return Array.from({ length }, (_, dayOffset) => dayOffset);
}

/** A `dayOffset` of null is the choice of no deadline. */
function DeadlineRow({ dayOffset, selectedDeadline, onSelect }) {
  const today = useSelector(selectToday);
  const { turnaroundTiers } = useSelector(selectPriceList);
  const deadline = dayOffset === null ? null : addDays(today, dayOffset);
  const tier = findOnTimeTier(turnaroundTiers, { today, deadline });
  const { totalText } = useAlternativePrice({ turnaroundId: tier?.id });
  return (
    <ChoiceRow
      title={
        deadline ? formatLongDate(deadline, today) : compareStrings.noDeadline
      }
      titleColor={tier ? 'text' : 'textSecondary'}
      detail={joinDetails(
        compareStrings.relativeDays[dayOffset],
        tier ? tier.label : compareStrings.tooSoon,
      )}
      value={totalText}
      isSelected={deadline === selectedDeadline}
      onPress={() => onSelect(deadline)}
    />
  );
}

export function DeadlineSheet({ selectedDeadline, onSelect, onClose }) {
  const today = useSelector(selectToday);
  const { turnaroundTiers } = useSelector(selectPriceList);
  const dayOffsets = [null, ...getDayOffsets(today, turnaroundTiers)];
  return (
    <ListSheet
      title={compareStrings.deadline}
      subtitle={compareStrings.deadlineNote}
      items={dayOffsets.map(dayOffset => ({ dayOffset }))}
      selectedIndex={dayOffsets.indexOf(
        selectedDeadline && countDays(today, selectedDeadline),
      )}
      renderRow={({ dayOffset }) => (
        <DeadlineRow
          dayOffset={dayOffset}
          selectedDeadline={selectedDeadline}
          onSelect={onSelect}
        />
      )}
      onClose={onClose}
    />
  );
}
