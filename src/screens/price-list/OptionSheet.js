import { useState } from 'react';
import { StyleSheet } from 'react-native';
import isEqual from 'fast-deep-equal';
import { Button } from '../../components/Button';
import { FormContext, useForm } from '../../components/fields/use-form';
import { BottomSheet, SheetBody } from '../../components/overlays/BottomSheet';
import { MAX_OPTION_COUNT } from '../../domain/format/limits';
import { createBlankOption } from '../../domain/price-list/blank-option';
import {
  duplicateOption,
  upsertOption,
} from '../../domain/price-list/edit-options';
import { createId } from '../../store/identifiers';
import { commonStrings } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';
import { spacing } from '../../theme';
import { DeleteOptionButton } from './DeleteOptionButton';
import { OptionFields } from './OptionFields';
import { OptionPicture } from './OptionPicture';
import { PresetChips } from './PresetChips';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useOptionGroup } from './use-option-group';

/** The form that edits `option`, or adds one to `group` when there is none. */
export function OptionSheet({ group, option, onClose }) {
  const form = useForm();
  const { options, checkCapacity, setOptions } = useOptionGroup(group);
  const createBlank = id => createBlankOption({ group, options, id });
  const [values, setValues] = useState(() => option ?? createBlank(createId()));
  const [presetKey, setPresetKey] = useState(null);
  const [addedLabel, setAddedLabel] = useState(null);
  const isInk = group === 'inkTiers';
  const canAddAnother =
    !option && !isInk && options.length + 1 < MAX_OPTION_COUNT;

  function saveAndClose() {
    if (form.validateFields()) {
      setOptions(upsertOption(options, values));
      onClose();
    }
  }

  function saveAndAddAnother() {
    if (form.validateFields()) {
      setOptions(upsertOption(options, values));
      setAddedLabel(values.label);
      setValues(createBlank(createId()));
      setPresetKey(null);
    }
  }

  function saveAndDuplicate() {
    if (form.validateFields() && checkCapacity()) {
      setOptions(
        duplicateOption(upsertOption(options, values), values, createId()),
      );
      onClose();
    }
  }

  const confirmClose = useDiscardConfirmation({
    hasChanges:
      form.hasInvalidTypedText ||
      !isEqual(values, option ?? createBlank(values.id)),
    onClose,
  });

  function applyPreset(key, presetValues) {
    setPresetKey(key);
    setValues({ ...values, ...presetValues });
  }

  // After "Save and add another", Done on the untouched form just closes it.
  const isUntouchedFollowUp =
    addedLabel !== null &&
    !form.hasInvalidTypedText &&
    isEqual(values, createBlank(values.id));

  const footer = (
    <>
      {option && (
        <DeleteOptionButton
          group={group}
          option={option}
          onDeleted={onClose}
          style={styles.button}
        />
      )}
      {option && !isInk && (
        <Button
          label={commonStrings.duplicate}
          variant="secondary"
          onPress={saveAndDuplicate}
          style={styles.button}
        />
      )}
      {canAddAnother && (
        <Button
          label={priceListStrings.saveAndAddAnother}
          variant="secondary"
          onPress={saveAndAddAnother}
          style={styles.button}
        />
      )}
      <Button
        label={commonStrings.done}
        variant={
          form.hasInvalidField && !isUntouchedFollowUp ? 'blocked' : 'primary'
        }
        onPress={isUntouchedFollowUp ? onClose : saveAndClose}
        style={styles.button}
      />
    </>
  );

  return (
    <BottomSheet
      title={
        option
          ? priceListStrings.formatEditOptionLabel(group)
          : priceListStrings.formatAddOptionLabel(group)
      }
      subtitle={addedLabel && priceListStrings.formatAddedMessage(addedLabel)}
      leading={<OptionPicture group={group} option={values} />}
      footer={footer}
      onClose={confirmClose}
    >
      <SheetBody key={values.id}>
        {!option && !isInk && (
          <PresetChips
            group={group}
            selectedKey={presetKey}
            onSelect={applyPreset}
          />
        )}
        <FormContext value={form.registerInvalidField}>
          <OptionFields
            // A preset replaces typed text, and remounting focuses the price.
            key={presetKey}
            group={group}
            values={values}
            isPriceFocused={presetKey !== null}
            onChange={changes => setValues({ ...values, ...changes })}
          />
        </FormContext>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
