import { createContext, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Provides `form.registerInvalidField` to the fields inside it. */
export const FormContext = createContext(null);

/**
 * Tracks which fields hold text that does not parse. `validateFields()` shows
 * their messages and focuses the first, or returns true when there are none.
 */
export function useForm() {
  const [invalidFields, setInvalidFields] = useState([]);

  const registerInvalidField = useCallback(field => {
    setInvalidFields(fields => [...fields, field]);
    return () =>
      setInvalidFields(fields => fields.filter(other => other !== field));
  }, []);

  function validateFields() {
    if (invalidFields.length === 0) {
      // The keyboard would cover the snackbar that reports the result.
      Keyboard.dismiss();
      return true;
    }
    invalidFields.forEach(field => field.showError());
    invalidFields[0].focusInput();
    return false;
  }

  return {
    hasInvalidField: invalidFields.length > 0,
    // Excludes required fields that are still untouched.
    hasInvalidTypedText: invalidFields.some(field => field.isTyped),
    registerInvalidField,
    validateFields,
  };
}
