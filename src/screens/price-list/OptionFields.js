import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/fields/Field';
import { createFieldBinder } from '../../components/fields/field-binder';
import { FieldFrame, FieldRow } from '../../components/fields/FieldFrame';
import {
  LengthField,
  MoneyField,
  NumberField,
  PercentField,
} from '../../components/fields/NumberField';
import { ToggleRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { NUMBER_LIMITS } from '../../domain/format/limits';
import { UNIT_PATTERNS } from '../../domain/format/parse-number';
import { parseLabel } from '../../domain/format/parse-text';
import { removeOption } from '../../domain/price-list/edit-options';
import {
  COATINGS,
  FINISH_KINDS,
  TEXTURES,
} from '../../domain/price-list/price-list';
import {
  blackOnlyStrings,
  COATING_LABELS,
  FINISH_KIND_LABELS,
  INK_LEVEL_LABELS,
  TEXTURE_LABELS,
} from '../../strings/options';
import { priceListStrings as strings } from '../../strings/price-list';
import { spacing } from '../../theme';
import { SegmentedField } from './SegmentedField';
import { TintField } from './TintField';
import { UnitsField } from './UnitsField';
import { useOptionGroup } from './use-option-group';

function SwitchField({ label, hint, value, onChange }) {
  return (
    <View style={styles.fullWidthRow}>
      <ToggleRow title={label} detail={hint} isOn={value} onToggle={onChange} />
    </View>
  );
}

function SizeFields({ bindField, isPriceFocused, currency, units }) {
  return (
    <>
      <UnitsField />
      <FieldRow>
        <LengthField
          {...bindField('widthMm', strings.width)}
          limits={NUMBER_LIMITS.sizeMm}
          units={units}
        />
        <LengthField
          {...bindField('heightMm', strings.height)}
          limits={NUMBER_LIMITS.sizeMm}
          units={units}
        />
      </FieldRow>
      <MoneyField
        {...bindField('basePerUnit', strings.basePrice)}
        hint={strings.basePriceHint}
        currency={currency}
        autoFocus={isPriceFocused}
      />
    </>
  );
}

function PaperFields({ bindField, isPriceFocused, currency }) {
  return (
    <>
      <FieldRow>
        <NumberField
          {...bindField('weightGsm', strings.weight)}
          limits={NUMBER_LIMITS.weightGsm}
          unitPattern={UNIT_PATTERNS.weight}
          suffix={strings.gsm}
        />
        <MoneyField
          {...bindField('perUnit', strings.pricePerSheet)}
          currency={currency}
          autoFocus={isPriceFocused}
        />
      </FieldRow>
      <SegmentedField
        {...bindField('coating', strings.coating)}
        values={COATINGS}
        labels={COATING_LABELS}
      />
      <SegmentedField
        {...bindField('texture', strings.texture)}
        values={TEXTURES}
        labels={TEXTURE_LABELS}
      />
      <TintField {...bindField('tint', strings.tint)} />
    </>
  );
}

function ColorModeFields({ bindField, isPriceFocused }) {
  return (
    <>
      <NumberField
        {...bindField('multiplier', strings.multiplier)}
        hint={strings.multiplierHint}
        limits={NUMBER_LIMITS.multiplier}
        unitPattern={UNIT_PATTERNS.multiplier}
        prefix="×"
        autoFocus={isPriceFocused}
      />
      <SegmentedField
        {...bindField('sides', strings.sides)}
        values={[1, 2]}
        labels={strings.sideLabels}
      />
      <SwitchField
        {...bindField('isBlackOnly', blackOnlyStrings.label)}
        hint={blackOnlyStrings.hint}
      />
    </>
  );
}

function FinishFields({ bindField, isPriceFocused, currency }) {
  const kindField = bindField('kind', strings.finishKind);
  const perCopyField = bindField('isPerCopy', strings.chargePerCopy);
  const priceLabel = perCopyField.value
    ? strings.pricePerCopy
    : strings.pricePerSheet;
  return (
    <>
      <FieldRow>
        <MoneyField
          {...bindField('perUnit', priceLabel)}
          currency={currency}
          autoFocus={isPriceFocused}
        />
        <MoneyField
          {...bindField('flatFee', strings.flatFee)}
          currency={currency}
        />
      </FieldRow>
      <FieldFrame label={kindField.label}>
        <ChipGroup role="radiogroup" aria-label={kindField.label}>
          {FINISH_KINDS.map(kind => (
            <Chip
              key={kind}
              role="radio"
              label={FINISH_KIND_LABELS[kind]}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <SwitchField {...perCopyField} hint={strings.chargePerCopyHint} />
    </>
  );
}

function InkTierFields({ bindField }) {
  return (
    <FieldRow>
      <PercentField
        {...bindField('coveragePct', strings.coverage)}
        limits={NUMBER_LIMITS.coveragePct}
      />
      <PercentField
        {...bindField('surchargePct', strings.surcharge)}
        limits={NUMBER_LIMITS.surchargePct}
      />
    </FieldRow>
  );
}

function TurnaroundTierFields({ bindField, isPriceFocused }) {
  return (
    <FieldRow>
      <NumberField
        {...bindField('businessDays', strings.businessDays)}
        limits={NUMBER_LIMITS.businessDays}
        unitPattern={UNIT_PATTERNS.days}
      />
      <PercentField
        {...bindField('surchargePct', strings.surcharge)}
        limits={NUMBER_LIMITS.surchargePct}
        autoFocus={isPriceFocused}
      />
    </FieldRow>
  );
}

const FIELDS_BY_GROUP = {
  sizes: SizeFields,
  papers: PaperFields,
  colorModes: ColorModeFields,
  finishes: FinishFields,
  inkTiers: InkTierFields,
  turnaroundTiers: TurnaroundTierFields,
};

export function OptionFields({ group, values, isPriceFocused, onChange }) {
  const { options, currency, units } = useOptionGroup(group);
  const GroupFields = FIELDS_BY_GROUP[group];
  const otherLabels = removeOption(options, values).map(option => option.label);
  const bindField = createFieldBinder(values, onChange);
  return (
    <>
      {group === 'inkTiers' ? (
        <Text isBold>{INK_LEVEL_LABELS[values.level]}</Text>
      ) : (
        <Field
          {...bindField('label', strings.name)}
          parse={text => parseLabel(text, otherLabels)}
          autoCorrect={false}
        />
      )}
      <GroupFields
        bindField={bindField}
        isPriceFocused={isPriceFocused}
        currency={currency}
        units={units}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidthRow: { marginHorizontal: -spacing.lg },
});
