import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectConstraints } from '../../store/compare-slice';
import { selectPriceList } from '../../store/data-slice';
import { selectToday } from '../../store/session-slice';
import { selectWorkingJob } from '../../store/working-job-selectors';

/**
 * Returns the working job's `comparison`, as domain/pricing/offers takes it.
 * While `isBudgetInvalid`, the last valid budget is not what the field shows and
 * is left out.
 */
export function useComparison({ isBudgetInvalid }) {
  const job = useSelector(selectWorkingJob);
  const priceList = useSelector(selectPriceList);
  const today = useSelector(selectToday);
  const { budget: lastValidBudget, deadline } = useSelector(selectConstraints);
  const budget = isBudgetInvalid ? null : lastValidBudget;
  return useMemo(
    () => ({ job, priceList, today, budget, deadline }),
    [job, priceList, today, budget, deadline],
  );
}
