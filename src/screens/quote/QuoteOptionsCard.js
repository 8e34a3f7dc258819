import { useSelector } from 'react-redux';
import { BusinessDetailsRow } from '../../components/BusinessDetailsRow';
import { ListCard } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { formatNumber } from '../../domain/format/format-number';
import { getOtherQuantities } from '../../domain/quote/get-other-quantities';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { formatList } from '../../strings/common';
import { quoteStrings } from '../../strings/quote';

export function QuoteOptionsCard({ extras, onChange }) {
  const job = useSelector(selectWorkingJob);
  const otherQuantities = getOtherQuantities(job.quantity);
  return (
    <ListCard>
      <ToggleRow
        title={quoteStrings.showBreakdown}
        detail={quoteStrings.showBreakdownHint}
        isOn={extras.hasBreakdown}
        onToggle={hasBreakdown => onChange({ ...extras, hasBreakdown })}
      />
      <ToggleRow
        title={quoteStrings.showOtherQuantities}
        detail={formatList(
          otherQuantities.map(quantity => formatNumber(quantity)),
        )}
        isOn={extras.hasOtherQuantities}
        onToggle={hasOtherQuantities =>
          onChange({ ...extras, hasOtherQuantities })
        }
      />
      <BusinessDetailsRow />
    </ListCard>
  );
}
