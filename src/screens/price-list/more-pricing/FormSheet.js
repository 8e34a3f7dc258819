import { useState } from 'react';
import { StyleSheet } from 'react-native';
import isEqual from 'fast-deep-equal';
import { Button } from '../../../components/Button';
import { createFieldBinder } from '../../../components/fields/field-binder';
import { FormContext, useForm } from '../../../components/fields/use-form';
import {
  BottomSheet,
  SheetBody,
} from '../../../components/overlays/BottomSheet';
import { Caption } from '../../../components/Text';
import { commonStrings } from '../../../strings/common';
import { useDiscardConfirmation } from '../use-discard-confirmation';

/**
 * Edits a copy of `initialValues` and passes it to `onSubmit` on Done.
 * `renderFields` receives the `bindField` of createFieldBinder. With `onDelete`,
 * there is a Delete button.
 */
export function FormSheet({
  title,
  note,
  initialValues,
  renderFields,
  onSubmit,
  onDelete,
  onClose,
}) {
  const form = useForm();
  const [values, setValues] = useState(initialValues);
  const confirmClose = useDiscardConfirmation({
    hasChanges: form.hasInvalidTypedText || !isEqual(values, initialValues),
    onClose,
  });
  const bindField = createFieldBinder(values, changes =>
    setValues({ ...values, ...changes }),
  );

  function submitForm() {
    if (form.validateFields()) {
      onSubmit(values);
      onClose();
    }
  }

  const footer = (
    <>
      {onDelete && (
        <Button
          label={commonStrings.delete}
          variant="destructive"
          onPress={onDelete}
          style={styles.button}
        />
      )}
      <Button
        label={commonStrings.done}
        variant={form.hasInvalidField ? 'blocked' : 'primary'}
        onPress={submitForm}
        style={styles.button}
      />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={confirmClose}>
      <SheetBody>
        <FormContext value={form.registerInvalidField}>
          {renderFields(bindField)}
        </FormContext>
        <Caption>{note}</Caption>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
