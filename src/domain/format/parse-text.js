import { MAX_LABEL_LENGTH } from './limits';

function collapseWhitespace(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the key by which labels are compared: trimmed, without case. */
export function getLabelKey(label) {
  return collapseWhitespace(label).toLowerCase();
}

/** Parses optional free text to `{ value }` or `{ error }`. */
export function parseText(text, maxLength) {
  const value = collapseWhitespace(text);
  const length = Array.from(value).length;
  return length > maxLength
    ? { error: { code: 'too-long', length, maxLength } }
    : { value };
}

/** Parses an option's label, which must differ from every one of `otherLabels`. */
export function parseLabel(text, otherLabels) {
  const labelKey = getLabelKey(text);
  if (labelKey === '') {
    return { error: { code: 'empty-label' } };
  }
  const label = otherLabels.find(other => getLabelKey(other) === labelKey);
  return label === undefined
    ? parseText(text, MAX_LABEL_LENGTH)
    : { error: { code: 'duplicate-label', label } };
}

/** Parses "#f7f0df", "F7F0DF" or "#FED" to upper-case `#RRGGBB`. */
export function parseHexColor(text) {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) {
    return { error: { code: 'not-a-color' } };
  }
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return { value: `#${sixDigits.toUpperCase()}` };
}

/** Appends `suffix`, shortening `text` so that the result fits `maxLength`. */
export function appendSuffix(text, suffix, maxLength) {
  const characters = Array.from(text).slice(0, maxLength - suffix.length);
  return characters.join('').trimEnd() + suffix;
}
