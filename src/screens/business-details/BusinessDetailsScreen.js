import { useState } from 'react';
import { StyleSheet } from 'react-native';
import isEqual from 'fast-deep-equal';
import { useDispatch, useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContext, useForm } from '../../components/fields/use-form';
import { useUnsavedChangesPrompt } from '../../components/hooks/use-unsaved-changes-prompt';
import { Screen, ScrollBody } from '../../components/Screen';
import { selectSettings } from '../../store/data-slice';
import { showMessage } from '../../store/session-slice';
import { saveSettings } from '../../store/settings-thunks';
import { businessDetailsStrings } from '../../strings/business-details';
import { commonStrings } from '../../strings/common';
import { BusinessDetailsFields } from './BusinessDetailsFields';

export function BusinessDetailsScreen() {
  const dispatch = useDispatch();
  const form = useForm();
  const savedSettings = useSelector(selectSettings);
  const [edits, setEdits] = useState({});
  const settings = { ...savedSettings, ...edits };

  function handleSave() {
    const isSaved = form.validateFields() && dispatch(saveSettings(edits));
    if (isSaved) {
      dispatch(showMessage(businessDetailsStrings.saved));
    }
    return isSaved;
  }

  const { saveAndLeave } = useUnsavedChangesPrompt({
    hasUnsavedChanges:
      form.hasInvalidField || !isEqual(settings, savedSettings),
    onSave: handleSave,
  });

  return (
    <Screen title={businessDetailsStrings.title}>
      <FormContext value={form.registerInvalidField}>
        <ScrollBody>
          <BusinessDetailsFields
            settings={settings}
            isValid={!form.hasInvalidField}
            onChange={changes => setEdits({ ...edits, ...changes })}
          />
        </ScrollBody>
      </FormContext>
      <BottomBar>
        <Button
          label={commonStrings.save}
          icon="check"
          variant={form.hasInvalidField ? 'blocked' : 'primary'}
          onPress={saveAndLeave}
          style={styles.saveButton}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
