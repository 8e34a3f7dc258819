import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectPrice } from '../store/working-job-selectors';
import { jobStrings } from '../strings/job';
import { Notice } from './Notice';

/** Leads to the page count while an invalid one leaves the job without a price. */
export function PageCountNotice() {
  const navigation = useNavigation();
  const hasPrice = useSelector(state => selectPrice(state) !== null);
  const action = {
    label: jobStrings.correctPageCount,
    onPress: () => navigation.navigate('Fold'),
  };
  return (
    !hasPrice && (
      <Notice tone="fail" message={jobStrings.noPrice} actions={[action]} />
    )
  );
}
