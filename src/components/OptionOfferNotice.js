import { useDispatch } from 'react-redux';
import { editJob } from '../store/job-editor-thunks';
import { jobStrings } from '../strings/job';
import { useAlternativePrice } from './hooks/use-alternative-price';
import { Notice } from './Notice';

/** A Notice whose action sets `jobField` of the working job to `option`, at the price it shows. */
export function OptionOfferNotice({ jobField, option, ...noticeProps }) {
  const dispatch = useDispatch();
  const changes = { [jobField]: option.id };
  const { differenceText } = useAlternativePrice(changes);
  const action = {
    label: jobStrings.formatApplyOptionLabel(option.label, differenceText),
    onPress: () => dispatch(editJob(changes)),
  };
  return <Notice {...noticeProps} actions={[action]} />;
}
