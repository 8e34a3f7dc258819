import { useDispatch, useSelector } from 'react-redux';
import { toggleFinish } from '../../domain/jobs/job';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { useAlternativePrice } from './use-alternative-price';

/**
 * Returns `{ isOn, costText, toggle }` for one finish of the working job.
 * `costText` is what turning it on adds, and is empty while it is on.
 */
export function useFinishToggle(finish) {
  const dispatch = useDispatch();
  const priceList = useSelector(selectPriceList);
  const finishIds = useSelector(state => selectWorkingJob(state).finishIds);
  const changes = { finishIds: toggleFinish(finishIds, finish, priceList) };
  const { differenceText } = useAlternativePrice(changes);
  const isOn = finishIds.includes(finish.id);
  return {
    isOn,
    costText: isOn ? '' : differenceText,
    toggle: () => dispatch(editJob(changes)),
  };
}
