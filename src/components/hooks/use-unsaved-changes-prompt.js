import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { commonStrings } from '../../strings/common';
import { useDialog } from '../overlays/OverlayProvider';
import { useGoBack } from './use-go-back';

function createPrompt({
  title = commonStrings.unsavedTitle,
  message = commonStrings.unsavedMessage,
  saveLabel = commonStrings.save,
} = {}) {
  const actions = [
    { value: 'save', label: saveLabel, variant: 'primary' },
    { value: 'discard', label: commonStrings.discard, variant: 'destructive' },
    { value: null, label: commonStrings.keepEditing, variant: 'link' },
  ];
  return { title, message, actions };
}

/**
 * Asks Save / Discard / Keep editing on header back, Android back and iOS swipe.
 *
 * @param {function} options.onSave resolves to whether the changes were stored
 * @param {function} [options.onLeave] runs on every exit, to drop what is unsaved
 * @param {object} [options.promptText] `{ title, message, saveLabel }`
 * @returns `{ leaveScreen, saveAndLeave }`, which leave without asking
 */
export function useUnsavedChangesPrompt({
  hasUnsavedChanges,
  onSave,
  onLeave,
  promptText,
}) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { showDialog } = useDialog();
  // Lets the screen leave before it has rendered again without unsaved changes.
  const isLeavingRef = useRef(false);

  async function confirmLeaving() {
    const choice = await showDialog(createPrompt(promptText));
    return choice === 'discard' || (choice === 'save' && onSave());
  }

  usePreventRemove(true, async ({ data }) => {
    if (
      !hasUnsavedChanges ||
      isLeavingRef.current ||
      (await confirmLeaving())
    ) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    goBack();
  }

  async function saveAndLeave() {
    if (!isLeavingRef.current && (await onSave())) {
      leaveScreen();
    }
  }

  return { leaveScreen, saveAndLeave };
}
