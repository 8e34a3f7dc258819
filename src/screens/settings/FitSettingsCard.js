import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { createFieldBinder } from '../../components/fields/field-binder';
import { LengthField, NumberField } from '../../components/fields/NumberField';
import { Caption, Text } from '../../components/Text';
import { NUMBER_LIMITS } from '../../domain/format/limits';
import { UNIT_PATTERNS } from '../../domain/format/parse-number';
import { settingsStrings } from '../../strings/settings';
import { spacing } from '../../theme';

export function FitSettingsCard({ settings, onChange }) {
  const bindField = createFieldBinder(settings, onChange);

  function getFieldProps(name, label, hint) {
    return {
      ...bindField(name, label),
      inlineLabel: (
        <>
          <Text>{label}</Text>
          <Caption>{hint}</Caption>
        </>
      ),
      limits: NUMBER_LIMITS[name],
    };
  }

  return (
    <ListCard>
      <View style={styles.row}>
        <LengthField
          units={settings.units}
          {...getFieldProps(
            'bleedMm',
            settingsStrings.bleed,
            settingsStrings.bleedHint,
          )}
        />
      </View>
      <View style={styles.row}>
        <LengthField
          units={settings.units}
          {...getFieldProps(
            'safeMm',
            settingsStrings.safeMargin,
            settingsStrings.safeMarginHint,
          )}
        />
      </View>
      <View style={styles.row}>
        <NumberField
          unitPattern={UNIT_PATTERNS.resolution}
          suffix={settingsStrings.dpi}
          {...getFieldProps(
            'minDpi',
            settingsStrings.minDpi,
            settingsStrings.minDpiHint,
          )}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
