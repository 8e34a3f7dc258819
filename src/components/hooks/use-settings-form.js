import { useState } from 'react';
import isEqual from 'fast-deep-equal';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/data-slice';
import { showMessage } from '../../store/session-slice';
import { saveSettings } from '../../store/settings-thunks';
import { useForm } from '../fields/use-form';
import { useUnsavedChangesPrompt } from './use-unsaved-changes-prompt';

/**
 * Holds a screen's edits to the settings until they are saved, and asks before
 * leaving with them. `confirmChanges({ settings })` resolves to whether to save.
 */
export function useSettingsForm({ savedMessage, confirmChanges = () => true }) {
  const dispatch = useDispatch();
  const form = useForm();
  const savedSettings = useSelector(selectSettings);
  const [edits, setEdits] = useState({});
  const settings = { ...savedSettings, ...edits };
  const hasUnsavedChanges =
    form.hasInvalidField || !isEqual(settings, savedSettings);

  async function saveEdits() {
    const isSaved =
      form.validateFields() &&
      (await confirmChanges({ settings })) &&
      dispatch(saveSettings(edits));
    if (isSaved) {
      dispatch(showMessage(savedMessage));
    }
    return isSaved;
  }

  const { leaveScreen, saveAndLeave } = useUnsavedChangesPrompt({
    hasUnsavedChanges,
    onSave: saveEdits,
  });
  return {
    form,
    settings,
    hasUnsavedChanges,
    editSettings: changes => setEdits({ ...edits, ...changes }),
    saveEdits,
    saveAndLeave,
    leaveScreen,
  };
}
