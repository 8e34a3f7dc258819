import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../components/overlays/OverlayProvider';
import { selectFits } from '../../store/fit-selectors';
import {
  checkJob,
  findMissingFileSides,
  markJobReady,
} from '../../store/fit-thunks';
import { showMessage } from '../../store/session-slice';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { commonStrings } from '../../strings/common';
import {
  describeProblems,
  describeWarnings,
  fitStatusStrings,
} from '../../strings/fit-status';

/**
 * Returns the step that takes the working job towards ready, as `{ name, label,
 * icon, onPress }` with a `name` of 'attach', 'recheck' or 'markReady', or null.
 * `onShowProblems(side)` runs when the user asks to see what blocks that step.
 */
export function useStatusAction({ onShowProblems }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();
  const status = useSelector(state => selectWorkingJob(state).status);
  const fits = useSelector(selectFits);

  async function reportProblems({ failedSides = [], missingFileSides }) {
    const isAccepted = await confirmAction({
      title: fitStatusStrings.problemsTitle,
      message: describeProblems(fits, missingFileSides),
      actionLabel: fitStatusStrings.showDesign,
      cancelLabel: commonStrings.close,
      variant: 'primary',
    });
    if (isAccepted) {
      onShowProblems(missingFileSides[0] ?? failedSides[0]);
    }
  }

  async function attachDesigns() {
    const outcome = await dispatch(checkJob());
    if (outcome?.missingFileSides.length > 0) {
      await reportProblems(outcome);
    } else if (outcome) {
      const { attachedAndChecked, attachedAsDraft } = fitStatusStrings;
      dispatch(
        showMessage(outcome.isChecked ? attachedAndChecked : attachedAsDraft),
      );
    }
  }

  async function recheckJob() {
    const outcome = await dispatch(checkJob());
    if (outcome?.isChecked) {
      dispatch(showMessage(fitStatusStrings.checked));
    } else if (outcome) {
      await reportProblems(outcome);
    }
  }

  function confirmWarnings() {
    const message = describeWarnings(fits);
    return (
      message === '' ||
      confirmAction({
        title: fitStatusStrings.warningsTitle,
        message,
        actionLabel: fitStatusStrings.markReady,
        variant: 'primary',
      })
    );
  }

  async function markReady() {
    const missingFileSides = await dispatch(findMissingFileSides());
    if (missingFileSides.length > 0) {
      await reportProblems({ missingFileSides });
    } else if ((await confirmWarnings()) && dispatch(markJobReady())) {
      dispatch(showMessage(fitStatusStrings.ready));
    }
  }

  const createAction = (name, icon, onPress) => ({
    name,
    label: fitStatusStrings[name],
    icon,
    onPress,
  });

  if (fits.some(fit => fit.isCandidate)) {
    return createAction('attach', 'paperclip', attachDesigns);
  }
  if (status === 'checked') {
    return createAction('markReady', 'check-all', markReady);
  }
  return status === 'draft' && fits.some(fit => fit.design)
    ? createAction('recheck', 'refresh', recheckJob)
    : null;
}
