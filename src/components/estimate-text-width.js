// A digit of Arimo is 0.556 em wide. Narrow separators offset wider letters.
const CHARACTER_WIDTH_EM = 0.58;

/** Estimates the width of an amount or a short label before it is laid out. */
export function estimateTextWidth(text, fontSize) {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}
