import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDialog } from '../../components/overlays/OverlayProvider';
import {
  selectDesigns,
  selectHasPriceList,
  selectJobs,
} from '../../store/data-slice';
import { showMessage } from '../../store/session-slice';
import { deleteAllData } from '../../store/settings-thunks';
import { settingsStrings } from '../../strings/settings';

const selectDataDescription = state =>
  settingsStrings.describeData({
    jobCount: selectJobs(state).length,
    designCount: selectDesigns(state).length,
    hasPriceList: selectHasPriceList(state),
  });

export function DataCard({ onDeleted }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const dataDescription = useSelector(selectDataDescription);

  async function confirmDeleteAll() {
    const isConfirmed = await confirmAction({
      title: settingsStrings.deleteAllTitle,
      message: settingsStrings.formatDeleteAllMessage(dataDescription),
      actionLabel: settingsStrings.deleteAllAction,
    });
    if (!isConfirmed) {
      return;
    }
    if (await dispatch(deleteAllData())) {
      dispatch(showMessage(settingsStrings.deletedAll));
      onDeleted();
    } else {
      dispatch(showMessage(settingsStrings.couldNotDelete));
    }
  }

  return (
    <ListCard>
      <ListRow
        title={settingsStrings.about}
        detail={settingsStrings.aboutHint}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
      <ListRow
        title={settingsStrings.deleteAll}
        titleColor="fail"
        isTitleBold
        detail={dataDescription}
        onPress={confirmDeleteAll}
      >
        <Icon name="trash-can-outline" color="fail" />
      </ListRow>
    </ListCard>
  );
}
