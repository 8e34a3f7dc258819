const NON_ASCII_CHARACTER = /[^ -~]/;
// Unicode does not decompose these letters.
const ASCII_BY_LETTER = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Folds case, accents and typographic quotes, which people omit in a search. */
export function normalizeSearchText(text) {
  // The first search folds every job's name, and most need only this step.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/×/g, 'x')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, letter => ASCII_BY_LETTER[letter]);
}

/**
 * Keeps the items that contain every word of `query`, read as literal text.
 * `getSearchText(item)` returns text from normalizeSearchText.
 */
export function filterByQuery(items, query, getSearchText) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) =>
      matches.filter(item => getSearchText(item).includes(word)),
    items,
  );
}
