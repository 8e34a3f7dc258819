import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ListCardSegment } from '../../components/Card';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { ChoiceRow } from '../../components/ListRow';
import { PriceBar } from '../../components/PriceBar';
import { ListBody, Screen } from '../../components/Screen';
import { formatShortDate } from '../../domain/format/format-date';
import { sortTiersBySpeed } from '../../domain/price-list/price-list';
import { getReadyDate } from '../../domain/schedule/get-ready-date';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectToday } from '../../store/session-slice';
import { selectJobOptions } from '../../store/working-job-selectors';
import { joinDetails } from '../../strings/common';
import { optionStrings } from '../../strings/options';
import { turnaroundStrings } from '../../strings/turnaround';
import { ReadyDateCard } from './ReadyDateCard';
import { TimelineCard } from './TimelineCard';

function TierRow({ tier, onPress }) {
  const isSelected = useSelector(
    state => selectJobOptions(state).turnaroundTier === tier,
  );
  const today = useSelector(selectToday);
  const { totalText } = useAlternativePrice({ turnaroundId: tier.id });
  const readyDate = getReadyDate(today, tier.businessDays);
  return (
    <ChoiceRow
      title={tier.label}
      detail={joinDetails(
        formatShortDate(readyDate),
        optionStrings.formatSurcharge(tier),
      )}
      value={totalText}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

// The cards and rows select the current tier, so a slider step does not render the list.
export function TurnaroundScreen() {
  const dispatch = useDispatch();
  const { turnaroundTiers } = useSelector(selectPriceList);
  const tiers = useMemo(
    () => sortTiersBySpeed(turnaroundTiers),
    [turnaroundTiers],
  );
  const selectTier = tier => dispatch(editJob({ turnaroundId: tier.id }));
  return (
    <Screen title={turnaroundStrings.title}>
      <ListBody
        header={
          <>
            <ReadyDateCard slowestTier={tiers.at(-1)} />
            <TimelineCard tiers={tiers} onSelect={selectTier} />
          </>
        }
        data={tiers}
        keyExtractor={tier => tier.id}
        renderItem={({ item, index }) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === tiers.length - 1}
          >
            <TierRow tier={item} onPress={() => selectTier(item)} />
          </ListCardSegment>
        )}
      />
      <PriceBar />
    </Screen>
  );
}
