const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Quoin';

/**
 * Turns `title` into a PNG file name of ASCII letters, digits and hyphens, which
 * needs no escaping in a path, a file: URL or a mail attachment.
 */
export function formatPngFileName(title) {
  const stem = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || DEFAULT_STEM}.png`;
}
