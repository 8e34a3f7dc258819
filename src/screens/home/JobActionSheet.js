import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { JobThumbnail } from '../../components/JobThumbnail';
import { ListRow } from '../../components/ListRow';
import { BottomSheet, SheetBody } from '../../components/overlays/BottomSheet';
import { useDialog } from '../../components/overlays/OverlayProvider';
import { formatMoney } from '../../domain/format/format-money';
import { selectPriceList } from '../../store/data-slice';
import { deleteJob, duplicateJob } from '../../store/job-list-thunks';
import { showMessage } from '../../store/session-slice';
import { commonStrings, joinDetails } from '../../strings/common';
import { homeStrings } from '../../strings/home';
import { jobStrings, PRODUCT_TYPE_LABELS } from '../../strings/job';
import { quoteStrings } from '../../strings/quote';
import { colors } from '../../theme';
import { useHomeNavigation } from './use-home-navigation';

function ActionRow({ icon, label, color = 'primary', onPress }) {
  return (
    <ListRow
      title={label}
      titleColor={color}
      leading={<Icon name={icon} color={color} />}
      onPress={onPress}
    />
  );
}

export function JobActionSheet({ job, onClose }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();
  const { isSample } = useSelector(selectPriceList);
  const { showQuote } = useHomeNavigation();

  function openQuote() {
    onClose();
    showQuote(job.id);
  }

  function runAction(action, successMessage) {
    if (dispatch(action)) {
      dispatch(showMessage(successMessage));
    }
    onClose();
  }

  async function confirmDuplicate() {
    const isConfirmed = await confirmAction({
      title: homeStrings.formatDuplicateTitle(job.name),
      message: homeStrings.duplicateMessage,
      actionLabel: homeStrings.duplicateJob,
      variant: 'primary',
    });
    if (isConfirmed) {
      runAction(duplicateJob(job), homeStrings.duplicated);
    }
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: homeStrings.formatDeleteTitle(job.name),
      message: homeStrings.deleteMessage,
      actionLabel: homeStrings.deleteJob,
    });
    if (isConfirmed) {
      runAction(deleteJob(job.id), homeStrings.deleted);
    }
  }

  const subtitle = joinDetails(
    PRODUCT_TYPE_LABELS[job.productType],
    jobStrings.formatCopyCount(job.quantity),
    formatMoney(job.totalCached, job.currency),
    isSample && jobStrings.samplePrices,
  );
  return (
    <BottomSheet
      title={job.name}
      subtitle={subtitle}
      leading={<JobThumbnail job={job} />}
      onClose={onClose}
    >
      <SheetBody>
        <ListCard style={styles.group}>
          <ActionRow
            icon="share-variant-outline"
            label={quoteStrings.share}
            onPress={openQuote}
          />
          <ActionRow
            icon="content-copy"
            label={commonStrings.duplicate}
            onPress={confirmDuplicate}
          />
        </ListCard>
        <ListCard style={styles.group}>
          <ActionRow
            icon="trash-can-outline"
            label={commonStrings.delete}
            color="fail"
            onPress={confirmDelete}
          />
        </ListCard>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { backgroundColor: colors.background },
});
