import { useSelector } from 'react-redux';
import { findTwoSidedMode } from '../domain/price-list/find-two-sided-mode';
import { selectPriceList } from '../store/data-slice';
import {
  selectJobOptions,
  selectWorkingJob,
} from '../store/working-job-selectors';
import { jobStrings } from '../strings/job';
import { Notice } from './Notice';
import { OptionOfferNotice } from './OptionOfferNotice';

/** Says that a folded or bound job is priced for one side, and offers both. */
export function OneSidedNotice() {
  const foldStyle = useSelector(state => selectWorkingJob(state).foldStyle);
  const { colorMode } = useSelector(selectJobOptions);
  const { colorModes } = useSelector(selectPriceList);
  if (foldStyle === 'flat' || colorMode.sides === 2) {
    return null;
  }
  const message = jobStrings.describeOneSided(foldStyle);
  const twoSidedMode = findTwoSidedMode(colorModes, colorMode);
  return twoSidedMode ? (
    <OptionOfferNotice
      message={message}
      jobField="colorModeId"
      option={twoSidedMode}
    />
  ) : (
    <Notice message={message} />
  );
}
