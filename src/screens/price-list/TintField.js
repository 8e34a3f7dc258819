import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/fields/Field';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { WrappingFill } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { parseHexColor } from '../../domain/format/parse-text';
import { PAPER_TINTS } from '../../domain/price-list/presets';
import { priceListStrings } from '../../strings/price-list';
import { colors, radii, spacing } from '../../theme';

export function TintField({ label, value, onChange }) {
  return (
    <View style={styles.row}>
      <FieldFrame label={label}>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {Object.entries(PAPER_TINTS).map(([name, tint]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={priceListStrings.tintLabels[name]}
              aria-checked={tint === value}
              onPress={() => onChange(tint)}
              style={[styles.ring, tint === value && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: tint }]} />
            </Touchable>
          ))}
        </View>
      </FieldFrame>
      <WrappingFill>
        <Field
          label={priceListStrings.tintCode}
          value={value}
          onChange={onChange}
          parse={parseHexColor}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </WrappingFill>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  swatches: { flexDirection: 'row' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
});
