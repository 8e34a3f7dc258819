import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { getLabelKey } from '../../domain/format/parse-text';
import { getLabelKeys } from '../../domain/price-list/edit-options';
import { getPresets } from '../../domain/price-list/presets';
import { PRESET_LABELS } from '../../strings/presets';
import { priceListStrings } from '../../strings/price-list';
import { useOptionGroup } from './use-option-group';

/** Offers the presets that `group` does not have yet. */
export function PresetChips({ group, selectedKey, onSelect }) {
  const { options, units } = useOptionGroup(group);
  const labelKeys = getLabelKeys(options);
  const presets = Object.entries(getPresets(group, units)).filter(
    ([key]) => !labelKeys.has(getLabelKey(PRESET_LABELS[key])),
  );
  if (presets.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={priceListStrings.presets}>
      <ChipScroller>
        {presets.map(([key, values]) => (
          <Chip
            key={key}
            label={PRESET_LABELS[key]}
            isSelected={key === selectedKey}
            onPress={() =>
              onSelect(key, { ...values, label: PRESET_LABELS[key] })
            }
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
