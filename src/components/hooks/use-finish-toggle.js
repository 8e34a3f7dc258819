import { useDispatch, useSelector } from 'react-redux';
import { toggleFinish } from '../../domain/jobs/job';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';

/** Returns `{ isOn, changes, toggle }` for one finish of the working job. `toggle` applies `changes`. */
export function useFinishToggle(finish) {
  const dispatch = useDispatch();
  const priceList = useSelector(selectPriceList);
  const finishIds = useSelector(state => selectWorkingJob(state).finishIds);
  const changes = { finishIds: toggleFinish(finishIds, finish, priceList) };
  return {
    isOn: finishIds.includes(finish.id),
    changes,
    toggle: () => dispatch(editJob(changes)),
  };
}
