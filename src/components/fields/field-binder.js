/**
 * Returns `bindField(name, label)`, which gives the props that connect a control
 * to one of `values`. `onChange` receives an object of the changed value.
 */
export function createFieldBinder(values, onChange) {
  return (name, label) => ({
    label,
    value: values[name],
    onChange: value => onChange({ [name]: value }),
  });
}
