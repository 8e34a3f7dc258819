import { OptionOfferNotice } from '../../components/OptionOfferNotice';
import { formatShortDate } from '../../domain/format/format-date';
import { createOffer, findOnTimeTier } from '../../domain/pricing/offers';
import { compareStrings } from '../../strings/compare';

/** Says why every row is late, and offers the cheapest tier that is on time. */
export function LateNotice({ comparison }) {
  const { isLate, tier, readyDate } = createOffer(comparison, {});
  const onTimeTier =
    isLate && findOnTimeTier(comparison.priceList.turnaroundTiers, comparison);
  return (
    onTimeTier && (
      <OptionOfferNotice
        tone="warn"
        message={compareStrings.describeLateRows(
          tier.label,
          formatShortDate(readyDate),
        )}
        jobField="turnaroundId"
        option={onTimeTier}
      />
    )
  );
}
