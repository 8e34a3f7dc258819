import { formatNumber } from '../domain/format/format-number';

/** Formats "1 copy" or "1,000 copies". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export const commonStrings = {
  appName: 'Quoin',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  duplicate: 'Duplicate',
  keepEditing: 'Keep editing',
  save: 'Save',
  search: 'Search',
  selected: 'Selected',
  tryAgain: 'Try again',
  couldNotSave: 'Could not save',
  formatNoMatchesMessage: query => `Nothing matches “${query.trim()}”.`,
  unsavedTitle: 'Save your changes?',
  unsavedMessage: 'They will be lost if you leave without saving.',
};
