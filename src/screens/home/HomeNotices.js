import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { useDialog } from '../../components/overlays/OverlayProvider';
import {
  selectUnsavedJobs,
  selectUnsavedPriceList,
} from '../../store/data-slice';
import { discardUnsavedJob } from '../../store/job-editor-thunks';
import { discardUnreadableData } from '../../store/lifecycle-thunks';
import { discardPriceListEdits } from '../../store/price-list-thunks';
import { selectUnreadableTables } from '../../store/session-slice';
import { commonStrings } from '../../strings/common';
import { homeStrings } from '../../strings/home';
import { useHomeNavigation } from './use-home-navigation';

function UnreadableDataNotice({ tableNames }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();

  async function discardData() {
    const isConfirmed = await confirmAction({
      title: homeStrings.discardUnreadableTitle,
      message: homeStrings.discardUnreadableMessage,
      actionLabel: commonStrings.discard,
    });
    if (isConfirmed) {
      dispatch(discardUnreadableData());
    }
  }

  return (
    <Notice
      tone="fail"
      title={homeStrings.unreadableTitle}
      message={homeStrings.formatUnreadableMessage(tableNames)}
      actions={[{ label: homeStrings.discardUnreadable, onPress: discardData }]}
    />
  );
}

function UnsavedEditsNotice({ title, onContinue, discardAction }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();

  async function discardEdits() {
    const isConfirmed = await confirmAction({
      title: homeStrings.discardEditsTitle,
      message: homeStrings.formatDiscardEditsMessage(title),
      actionLabel: homeStrings.discardEdits,
    });
    if (isConfirmed) {
      dispatch(discardAction);
    }
  }

  const actions = [
    { label: homeStrings.continueEditing, onPress: onContinue },
    { label: commonStrings.discard, onPress: discardEdits },
  ];
  return <Notice title={title} actions={actions} />;
}

/** Reports unreadable tables and offers the edits stored when the app last closed. */
export function HomeNotices() {
  const unreadableTables = useSelector(selectUnreadableTables);
  const unsavedJobs = useSelector(selectUnsavedJobs);
  const unsavedPriceList = useSelector(selectUnsavedPriceList);
  const { showJob, showPriceList } = useHomeNavigation();
  return (
    <>
      {unreadableTables.length > 0 && (
        <UnreadableDataNotice tableNames={unreadableTables} />
      )}
      {unsavedPriceList && (
        <UnsavedEditsNotice
          title={homeStrings.unsavedPriceList}
          onContinue={showPriceList}
          discardAction={discardPriceListEdits()}
        />
      )}
      {unsavedJobs.map(job => (
        <UnsavedEditsNotice
          key={job.id}
          title={homeStrings.describeUnsavedJob(job.name)}
          onContinue={() => showJob(job.id)}
          discardAction={discardUnsavedJob(job.id)}
        />
      ))}
    </>
  );
}
