import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/overlays/OverlayProvider';
import { isOptionUsed } from '../../domain/jobs/job-options';
import { removeOption } from '../../domain/price-list/edit-options';
import { selectJobs } from '../../store/data-slice';
import { commonStrings } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';
import { getOptionTitle } from './describe-option';
import { useOptionGroup } from './use-option-group';

export function DeleteOptionButton({ group, option, onDeleted, style }) {
  const { confirmAction } = useDialog();
  const { options, setOptions } = useOptionGroup(group);
  const jobs = useSelector(selectJobs);

  async function confirmDelete() {
    const jobCount = jobs.filter(job =>
      isOptionUsed(job, group, option),
    ).length;
    const isConfirmed = await confirmAction({
      title: priceListStrings.formatDeleteOptionTitle(getOptionTitle(option)),
      message: priceListStrings.formatDeleteOptionMessage(group, jobCount),
      actionLabel: priceListStrings.formatDeleteOptionLabel(group),
    });
    if (isConfirmed) {
      setOptions(removeOption(options, option));
      onDeleted();
    }
  }

  return (
    <Button
      label={commonStrings.delete}
      variant="destructive"
      onPress={confirmDelete}
      style={style}
    />
  );
}
