import { useDispatch, useSelector } from 'react-redux';
import { StatusBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDialog } from '../../components/overlays/OverlayProvider';
import { removeDesign } from '../../store/fit-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { fitCheckerStrings as strings } from '../../strings/fit-checker';

export function AttachmentCard({ fit }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();
  const status = useSelector(state => selectWorkingJob(state).status);

  async function confirmRemoval() {
    const isConfirmed =
      fit.isCandidate ||
      (await confirmAction({
        title: strings.removeTitle,
        message: strings.formatRemoveMessage(strings.getDesignName(fit)),
        actionLabel: strings.remove,
      }));
    if (isConfirmed) {
      dispatch(removeDesign(fit));
    }
  }

  return (
    <ListCard>
      <ListRow
        title={fit.isCandidate ? strings.notAttached : strings.attached}
        leading={<Icon name="paperclip" />}
        badge={
          !fit.isCandidate && (
            <StatusBadge status={status} testID="fit-status" />
          )
        }
      />
      <ListRow
        title={strings.removeDesign}
        titleColor="fail"
        leading={<Icon name="image-remove-outline" color="fail" />}
        onPress={confirmRemoval}
      />
    </ListCard>
  );
}
