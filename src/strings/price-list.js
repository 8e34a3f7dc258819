import { formatPercent } from '../domain/format/format-number';
import { formatCount, formatList } from './common';

export const GROUP_STRINGS = {
  sizes: {
    title: 'Sizes',
    shortTitle: 'Sizes',
    noun: 'size',
    emptyHint: 'Add the sizes you print, such as A5 or Letter.',
  },
  papers: {
    title: 'Papers',
    shortTitle: 'Papers',
    noun: 'paper',
    emptyHint: 'Add the papers you print on.',
  },
  colorModes: {
    title: 'Colour modes',
    shortTitle: 'Colour',
    noun: 'colour mode',
    emptyHint: 'Add black or full colour, on one side or both.',
  },
  finishes: {
    title: 'Finishes',
    shortTitle: 'Finishes',
    noun: 'finish',
    emptyHint: 'Optional: laminate, spot UV, foil and more.',
  },
  inkTiers: {
    title: 'Ink surcharges',
    shortTitle: 'Ink',
    noun: 'ink surcharge',
    emptyHint: 'Optional: charge more for heavier ink coverage.',
  },
  turnaroundTiers: {
    title: 'Turnaround tiers',
    shortTitle: 'Turnaround',
    noun: 'turnaround tier',
    emptyHint: 'Add how fast a job can be ready, and what that costs.',
  },
};

function describeRemoval(group) {
  if (group === 'finishes') {
    return 'the finish is taken off';
  }
  return group === 'inkTiers'
    ? 'the surcharge is taken off'
    : `the first ${GROUP_STRINGS[group].noun} in the list is used instead`;
}

export const priceListStrings = {
  title: 'Price list',
  currency: 'Currency',
  searchCurrencies: 'Search by name, code or country',
  currencyNote: 'Changing the currency does not convert your prices.',
  setupFee: 'Setup fee per job',
  add: 'Add',
  formatAddOptionLabel: group => `Add ${GROUP_STRINGS[group].noun}`,
  formatEditOptionLabel: group => `Edit ${GROUP_STRINGS[group].noun}`,
  formatGroupFullMessage: maxCount =>
    `A group holds at most ${maxCount} options. Delete one to add another.`,
  required: 'Needed',
  formatReorderLabel: group =>
    `Reorder ${GROUP_STRINGS[group].title.toLowerCase()}`,
  finishReordering: 'Finish reordering',
  formatMoveToTopLabel: label => `Move ${label} to the top`,
  formatMoveUpLabel: label => `Move ${label} up`,
  formatMoveDownLabel: label => `Move ${label} down`,
  formatCoverageLimit: coveragePct =>
    `Up to ${formatPercent(coveragePct)} coverage`,
  formatMissingGroupsMessage: groups =>
    `Add at least one ${formatList(
      groups.map(group => GROUP_STRINGS[group].noun),
    )} to save.`,
  unsaved: 'Changes not saved yet',
  unchanged: 'No changes',
  saved: 'Price list saved',

  sampleTitle: 'Start from sample prices',
  sampleMessage:
    'A full list to try Quoin with. Put in your own prices whenever you like.',
  sampleRegions: { metric: 'Metric', us: 'US' },
  sampleNotice:
    'These figures are examples, and totals say so until you edit or accept them.',
  acceptSample: 'Use as my prices',

  presets: 'Start from a standard one',
  name: 'Name',
  width: 'Width',
  height: 'Height',
  basePrice: 'Base price per sheet',
  basePriceHint: 'What printing one sheet costs, before paper and colour.',
  weight: 'Weight',
  gsm: 'gsm',
  pricePerSheet: 'Price per sheet',
  pricePerCopy: 'Price per copy',
  coating: 'Coating',
  texture: 'Texture',
  tint: 'Tint',
  tintCode: 'Colour code',
  tintLabels: {
    white: 'White',
    natural: 'Natural',
    ivory: 'Ivory',
    kraft: 'Kraft brown',
    grey: 'Blue grey',
  },
  multiplier: 'Price multiplier',
  multiplierHint:
    'Base and paper prices are multiplied by this: 1.5 adds half.',
  sides: 'Printed on',
  sideLabels: { 1: 'One side', 2: 'Both sides' },
  finishKind: 'Kind',
  flatFee: 'Flat fee per job',
  chargePerCopy: 'Charge per copy',
  chargePerCopyHint: 'Once for a booklet’s cover, not for every sheet in it',
  coverage: 'Coverage up to',
  surcharge: 'Surcharge',
  businessDays: 'Business days',
  saveAndAddAnother: 'Save and add another',
  formatAddedMessage: label => `${label} added`,
  discardOptionTitle: 'Discard what you entered?',
  formatDeleteOptionLabel: group => `Delete ${GROUP_STRINGS[group].noun}`,
  formatDeleteOptionTitle: label => `Delete “${label}”?`,
  formatDeleteOptionMessage: (group, jobCount) =>
    jobCount === 0
      ? 'No job uses it.'
      : `${formatCount(
          jobCount,
          'job uses',
          'jobs use',
        )} it. When you save the price list, ${describeRemoval(group)} and ${
          jobCount === 1 ? 'that job returns' : 'those jobs return'
        } to draft.`,
};
