import { useNavigation } from '@react-navigation/native';
import { jobStrings } from '../strings/job';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces a screen that needs a price while the job's page count is invalid. */
export function NoPriceView({ icon, title }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={title} message={jobStrings.noPrice}>
      <Button
        label={jobStrings.correctPageCount}
        onPress={() => navigation.navigate('Fold')}
      />
    </EmptyState>
  );
}
