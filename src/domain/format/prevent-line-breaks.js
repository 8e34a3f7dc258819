/** Replaces the spaces of `text` with no-break spaces, to keep it on one line. */
export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00A0');
}
