import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../components/hooks/use-announcement';
import {
  selectImportError,
  selectIsImporting,
} from '../../store/candidates-slice';
import { describeImportError } from '../../strings/design-import';
import { summarizeVerdicts } from '../../strings/fit-verdicts';

function describeOutcome(fit, importError) {
  if (importError) {
    const { title, message } = describeImportError(importError, fit);
    return `${title}. ${message}`;
  }
  return fit.design && summarizeVerdicts(fit);
}

/** Announces the result of an import, and any later change in the verdicts of `fit`. */
export function useFitAnnouncement(fit) {
  const isImporting = useSelector(selectIsImporting);
  const importError = useSelector(selectImportError);
  useAnnouncement(isImporting ? null : describeOutcome(fit, importError));
}
