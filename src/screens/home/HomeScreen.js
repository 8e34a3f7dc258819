import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { selectJobs } from '../../store/data-slice';
import { commonStrings } from '../../strings/common';
import { homeStrings } from '../../strings/home';
import { JobList } from './JobList';
import { NoJobsView } from './NoJobsView';
import { useHomeNavigation } from './use-home-navigation';

export function HomeScreen({ navigation }) {
  const hasJobs = useSelector(state => selectJobs(state).length > 0);
  const { showPriceList } = useHomeNavigation();
  const actions = [
    {
      icon: 'tag-multiple-outline',
      label: homeStrings.priceList,
      onPress: showPriceList,
      testID: 'price-list-button',
    },
    {
      icon: 'cog-outline',
      label: homeStrings.settings,
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  return (
    <Screen
      title={commonStrings.appName}
      actions={actions}
      hasBackButton={false}
    >
      {hasJobs ? <JobList /> : <NoJobsView />}
    </Screen>
  );
}
