import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { BusinessDetailsRow } from '../../components/BusinessDetailsRow';
import { ListCard } from '../../components/Card';
import { FormContext } from '../../components/fields/use-form';
import { useDemotionConfirmation } from '../../components/hooks/use-demotion-confirmation';
import { useSettingsForm } from '../../components/hooks/use-settings-form';
import { ListRow } from '../../components/ListRow';
import { SaveButtonBar } from '../../components/SaveButtonBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Heading } from '../../components/Text';
import { UNITS } from '../../domain/format/format-length';
import { saveSettings } from '../../store/settings-thunks';
import { settingsStrings } from '../../strings/settings';
import { spacing } from '../../theme';
import { DataCard } from './DataCard';
import { FitSettingsCard } from './FitSettingsCard';

export function SettingsScreen() {
  const dispatch = useDispatch();
  // Fit settings wait for Save, because storing one can return jobs to draft.
  const {
    form,
    settings,
    hasUnsavedChanges,
    editSettings,
    saveEdits,
    leaveScreen,
  } = useSettingsForm({
    savedMessage: settingsStrings.saved,
    confirmChanges: useDemotionConfirmation(),
  });

  return (
    <Screen title={settingsStrings.title}>
      <ScrollBody>
        <ListCard>
          <ListRow title={settingsStrings.units}>
            <SegmentedControl
              label={settingsStrings.units}
              values={UNITS}
              labels={settingsStrings.unitLabels}
              value={settings.units}
              onChange={units => dispatch(saveSettings({ units }))}
              style={styles.units}
            />
          </ListRow>
        </ListCard>
        <Heading style={styles.heading}>{settingsStrings.fitCheck}</Heading>
        <FormContext value={form.registerInvalidField}>
          <FitSettingsCard settings={settings} onChange={editSettings} />
        </FormContext>
        <Heading style={styles.heading}>{settingsStrings.quotes}</Heading>
        <ListCard>
          <BusinessDetailsRow />
        </ListCard>
        <Heading style={styles.heading}>{settingsStrings.yourData}</Heading>
        <DataCard onDeleted={leaveScreen} />
      </ScrollBody>
      {hasUnsavedChanges && (
        <SaveButtonBar isBlocked={form.hasInvalidField} onSave={saveEdits} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { width: 150 },
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
