import { useState } from 'react';
import { StyleSheet } from 'react-native';
import isEqual from 'fast-deep-equal';
import { useDispatch, useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { BusinessDetailsRow } from '../../components/BusinessDetailsRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FormContext, useForm } from '../../components/fields/use-form';
import { useDemotionConfirmation } from '../../components/hooks/use-demotion-confirmation';
import { useUnsavedChangesPrompt } from '../../components/hooks/use-unsaved-changes-prompt';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Heading } from '../../components/Text';
import { UNITS } from '../../domain/format/format-length';
import { selectSettings } from '../../store/data-slice';
import { showMessage } from '../../store/session-slice';
import { saveSettings } from '../../store/settings-thunks';
import { commonStrings } from '../../strings/common';
import { settingsStrings } from '../../strings/settings';
import { spacing } from '../../theme';
import { DataCard } from './DataCard';
import { FitSettingsCard } from './FitSettingsCard';

export function SettingsScreen() {
  const dispatch = useDispatch();
  const form = useForm();
  const confirmDemotions = useDemotionConfirmation();
  const savedSettings = useSelector(selectSettings);
  // Fit settings wait for Save, because storing one can return jobs to draft.
  const [fitChanges, setFitChanges] = useState({});
  const settings = { ...savedSettings, ...fitChanges };
  const hasUnsavedChanges =
    form.hasInvalidField || !isEqual(settings, savedSettings);

  async function handleSave() {
    const isSaved =
      form.validateFields() &&
      (await confirmDemotions({ settings })) &&
      dispatch(saveSettings(fitChanges));
    if (isSaved) {
      dispatch(showMessage(settingsStrings.saved));
    }
    return isSaved;
  }

  const { leaveScreen } = useUnsavedChangesPrompt({
    hasUnsavedChanges,
    onSave: handleSave,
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
          <FitSettingsCard
            settings={settings}
            onChange={changes => setFitChanges({ ...fitChanges, ...changes })}
          />
        </FormContext>
        <Heading style={styles.heading}>{settingsStrings.quotes}</Heading>
        <ListCard>
          <BusinessDetailsRow />
        </ListCard>
        <Heading style={styles.heading}>{settingsStrings.yourData}</Heading>
        <DataCard onDeleted={leaveScreen} />
      </ScrollBody>
      {hasUnsavedChanges && (
        <BottomBar>
          <Button
            label={commonStrings.save}
            icon="check"
            variant={form.hasInvalidField ? 'blocked' : 'primary'}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { width: 150 },
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  saveButton: { flex: 1 },
});
