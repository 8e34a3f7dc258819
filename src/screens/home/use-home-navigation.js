import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import {
  openJob,
  openNewJob,
  openSavedJob,
} from '../../store/job-editor-thunks';
import { openPriceList } from '../../store/price-list-thunks';
import { showMessage } from '../../store/session-slice';
import { homeStrings } from '../../strings/home';

function createHomeNavigation(dispatch, navigation) {
  function showPriceList() {
    dispatch(openPriceList());
    navigation.navigate('PriceList');
  }

  function showNewJob() {
    dispatch(openNewJob());
    navigation.navigate('Calculator');
  }

  /** Goes to `screenName` if `openAction` opens its job, or else to the Price List. */
  function showJobScreen(screenName, openAction) {
    if (dispatch(openAction)) {
      navigation.navigate(screenName);
    } else {
      dispatch(showMessage(homeStrings.missingPricesMessage));
      showPriceList();
    }
  }

  const showJob = jobId => showJobScreen('Calculator', openJob(jobId));
  const showQuote = jobId => showJobScreen('Quote', openSavedJob(jobId));

  return { showPriceList, showNewJob, showJob, showQuote };
}

export function useHomeNavigation() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useMemo(
    () => createHomeNavigation(dispatch, navigation),
    [dispatch, navigation],
  );
}
