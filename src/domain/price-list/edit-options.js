import { MAX_LABEL_LENGTH } from '../format/limits';
import { appendSuffix, getLabelKey } from '../format/parse-text';
import { INK_LEVELS } from '../ink/ink-tiers';

/** Returns what identifies an option in its group. Ink tiers have no `id`. */
export function getOptionKey(option) {
  return option.id ?? option.level;
}

function findOptionIndex(options, option) {
  return options.findIndex(
    other => getOptionKey(other) === getOptionKey(option),
  );
}

export function removeOption(options, option) {
  return options.filter(other => getOptionKey(other) !== getOptionKey(option));
}

/** Inserts `option` at `index`, moving it if the group already holds it. */
export function insertOption(options, option, index) {
  const otherOptions = removeOption(options, option);
  return [
    ...otherOptions.slice(0, index),
    option,
    ...otherOptions.slice(index),
  ];
}

/** Replaces `option`, or adds it: last, or in level order for an ink tier. */
export function upsertOption(options, option) {
  const index = findOptionIndex(options, option);
  if (index >= 0) {
    return insertOption(options, option, index);
  }
  const extendedOptions = [...options, option];
  return option.level
    ? INK_LEVELS.flatMap(level =>
        extendedOptions.filter(tier => tier.level === level),
      )
    : extendedOptions;
}

export function getLabelKeys(options) {
  return new Set(options.map(option => getLabelKey(option.label)));
}

/** Adds a copy with `id` after `option`, numbered to keep labels unique. */
export function duplicateOption(options, option, id) {
  const labelKeys = getLabelKeys(options);
  let label = option.label;
  for (let copyNumber = 2; labelKeys.has(getLabelKey(label)); copyNumber++) {
    label = appendSuffix(option.label, ` (${copyNumber})`, MAX_LABEL_LENGTH);
  }
  const index = findOptionIndex(options, option) + 1;
  return insertOption(options, { ...option, id, label }, index);
}
