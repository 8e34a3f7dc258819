import { useContext, useEffect, useRef, useState } from 'react';
import { FormContext } from './use-form';

/**
 * Connects a TextInput to a parsed value. The text stays as typed and every valid
 * keystroke reaches `onChange` at once, because tapping Save on a phone does not
 * blur the input. An error shows on blur or when the form is validated.
 *
 * @param {function} options.parse text to `{ value, notice }` or `{ error }`
 * @param {function} options.format value to text
 * @returns `{ inputProps, error, notice, validationCount }`, where the last is the
 *   number of times that the form has rejected this field
 */
export function useParsedInput({ value, onChange, parse, format }) {
  const registerInvalidField = useContext(FormContext);
  const inputRef = useRef(null);
  // The typed `text` and its `notice`, with the `value` in force after it and the
  // `initialValue` before the edit.
  const [entry, setEntry] = useState(null);
  const [isErrorVisible, setErrorVisible] = useState(false);
  const [validationCount, setValidationCount] = useState(0);

  if (entry && entry.value !== value) {
    // Another control changed the value.
    setEntry(null);
  }
  const text = entry?.text ?? (value === null ? '' : format(value));
  const { error } = parse(text);
  const isInvalid = Boolean(error);
  const isTyped = entry !== null;

  useEffect(() => {
    const field = {
      isTyped,
      showError() {
        setErrorVisible(true);
        setValidationCount(count => count + 1);
      },
      focusInput: () => inputRef.current.focus(),
    };
    return isInvalid ? registerInvalidField?.(field) : undefined;
  }, [isInvalid, isTyped, registerInvalidField]);

  function onChangeText(typedText) {
    const result = parse(typedText);
    const initialValue = entry ? entry.initialValue : value;
    // Rejected text must not leave its last valid prefix, such as 1.5 for "1,500".
    const nextValue = result.error ? initialValue : result.value;
    setEntry({
      text: typedText,
      notice: result.notice,
      value: nextValue,
      initialValue,
    });
    onChange(nextValue);
    if (!result.error) {
      setErrorVisible(false);
    }
  }

  function onBlur() {
    // A required field that the user only passed through waits for Save.
    setErrorVisible(isInvalid && (isErrorVisible || isTyped));
    if (isTyped) {
      setEntry({
        ...entry,
        text: entry.notice ? format(value) : text,
        initialValue: value,
      });
    }
  }

  return {
    inputProps: { ref: inputRef, value: text, onChangeText, onBlur },
    error: isErrorVisible ? error : undefined,
    notice: entry?.notice,
    validationCount,
  };
}
