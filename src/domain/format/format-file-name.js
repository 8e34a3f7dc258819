// At 4 bytes a character, within the file systems' limit of 255 bytes.
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Quoin';
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Turns `title` into a PNG file name of its letters and digits, in any script, and hyphens. */
export function formatPngFileName(title) {
  const words = title.replace(/['’]/g, '').match(WORD) ?? [DEFAULT_STEM];
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('');
  return `${stem.replace(/-$/, '')}.png`;
}
