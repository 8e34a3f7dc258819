import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/data-slice';
import { businessDetailsStrings } from '../strings/business-details';
import { ListRow } from './ListRow';

/** Summarises the business details and opens their form. */
export function BusinessDetailsRow() {
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  return (
    <ListRow
      title={businessDetailsStrings.title}
      detail={businessDetailsStrings.describeDetails(settings)}
      hasChevron
      onPress={() => navigation.navigate('BusinessDetails')}
    />
  );
}
