import { useSelector } from 'react-redux';
import { formatMoney } from '../domain/format/format-money';
import {
  hasPriceChanged,
  refreshCachedTotal,
} from '../domain/pricing/cached-total';
import { selectPriceList } from '../store/data-slice';
import { selectSavedJob } from '../store/working-job-selectors';
import { jobStrings } from '../strings/job';
import { Notice } from './Notice';

function formatCachedTotal(job) {
  return formatMoney(job.totalCached, job.currency);
}

/** Shows the working job's saved total beside today's, when they differ. */
export function PriceChangeNotice() {
  const savedJob = useSelector(selectSavedJob);
  const priceList = useSelector(selectPriceList);
  if (!savedJob || !hasPriceChanged(savedJob, priceList)) {
    return null;
  }
  const message = jobStrings.formatPricesChangedMessage(
    formatCachedTotal(savedJob),
    formatCachedTotal(refreshCachedTotal(savedJob, priceList)),
  );
  return (
    <Notice tone="warn" title={jobStrings.pricesChanged} message={message} />
  );
}
