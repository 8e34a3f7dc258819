import { useMemo, useState } from 'react';
import { findMaxQuantity } from '../../domain/pricing/quantity-search';
import { createBudgetWindow } from '../../domain/pricing/quantity-window';

/**
 * Returns `[quantityWindow, setQuantityWindow]`. The window follows what the budget
 * buys and not the job's quantity, so that a tapped row stays where it is.
 */
export function useQuantityWindow({ job, priceList, budget }) {
  const maxQuantity = useMemo(
    () => (budget === null ? 0 : findMaxQuantity(job, priceList, budget)),
    [job, priceList, budget],
  );
  const createWindow = () =>
    createBudgetWindow(job.quantity, maxQuantity || job.quantity);
  const [quantityWindow, setQuantityWindow] = useState(createWindow);
  const [previousMaxQuantity, setPreviousMaxQuantity] = useState(maxQuantity);
  if (maxQuantity !== previousMaxQuantity) {
    setPreviousMaxQuantity(maxQuantity);
    setQuantityWindow(createWindow());
  }
  return [quantityWindow, setQuantityWindow];
}
