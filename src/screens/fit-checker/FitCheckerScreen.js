import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useUnsavedChangesPrompt } from '../../components/hooks/use-unsaved-changes-prompt';
import { Screen } from '../../components/Screen';
import {
  dismissImportError,
  selectImportError,
} from '../../store/candidates-slice';
import {
  chooseDesign,
  discardCandidates,
} from '../../store/design-import-thunks';
import { selectFits } from '../../store/fit-selectors';
import { checkJob } from '../../store/fit-thunks';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { fitStatusStrings } from '../../strings/fit-status';
import { FitView } from './FitView';
import { PermissionView } from './PermissionView';
import { useFitAnnouncement } from './use-fit-announcement';

/** The optional route parameter `side` names the side to show first. */
export function FitCheckerScreen({ route }) {
  const dispatch = useDispatch();
  const [side, setSide] = useState(route.params?.side);
  const fits = useSelector(selectFits);
  const importError = useSelector(selectImportError);
  const fit = fits.find(element => element.side === side) ?? fits[0];
  useFitAnnouncement(fit);

  useUnsavedChangesPrompt({
    hasUnsavedChanges: fits.some(element => element.isCandidate),
    onSave: async () => Boolean(await dispatch(checkJob())),
    promptText: {
      title: fitStatusStrings.unattachedTitle,
      message: fitStatusStrings.unattachedMessage,
      saveLabel: fitStatusStrings.attach,
    },
  });

  useEffect(
    () => () => {
      dispatch(discardCandidates());
    },
    [dispatch],
  );

  function showSide(nextSide) {
    dispatch(dismissImportError());
    setSide(nextSide);
  }

  const openPicker = () => {
    dispatch(chooseDesign(fit.side));
  };
  const replaceAction = {
    icon: 'image-edit-outline',
    label: fitCheckerStrings.replaceDesign,
    onPress: openPicker,
  };
  const isDenied = importError?.code === 'permission-denied';

  return (
    <Screen
      title={fitCheckerStrings.title}
      actions={fit.design && !isDenied ? [replaceAction] : []}
    >
      {isDenied ? (
        <PermissionView onChooseDesign={openPicker} />
      ) : (
        <FitView
          fit={fit}
          sides={fits.map(element => element.side)}
          onChooseDesign={openPicker}
          onShowSide={showSide}
        />
      )}
    </Screen>
  );
}
