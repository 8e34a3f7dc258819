import { FormContext } from '../../components/fields/use-form';
import { useSettingsForm } from '../../components/hooks/use-settings-form';
import { SaveButtonBar } from '../../components/SaveButtonBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { businessDetailsStrings } from '../../strings/business-details';
import { BusinessDetailsFields } from './BusinessDetailsFields';

export function BusinessDetailsScreen() {
  const { form, settings, editSettings, saveAndLeave } = useSettingsForm({
    savedMessage: businessDetailsStrings.saved,
  });

  return (
    <Screen title={businessDetailsStrings.title}>
      <FormContext value={form.registerInvalidField}>
        <ScrollBody>
          <BusinessDetailsFields
            settings={settings}
            isValid={!form.hasInvalidField}
            onChange={editSettings}
          />
        </ScrollBody>
      </FormContext>
      <SaveButtonBar isBlocked={form.hasInvalidField} onSave={saveAndLeave} />
    </Screen>
  );
}
