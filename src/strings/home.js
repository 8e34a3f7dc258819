import { isBoundStyle } from '../domain/folding/fold-styles';
import { preventLineBreaks } from '../domain/format/prevent-line-breaks';
import { formatList, joinDetails } from './common';
import { FOLD_STYLE_LABELS, jobStrings, PRODUCT_TYPE_LABELS } from './job';

const TABLE_LABELS = {
  priceList: 'currency and fees',
  sizes: 'sizes',
  papers: 'papers',
  colorModes: 'colour modes',
  finishes: 'finishes',
  inkTiers: 'ink surcharges',
  turnaroundTiers: 'turnaround tiers',
  settings: 'settings',
  designs: 'designs',
  reports: 'fit reports',
  jobs: 'jobs',
  unsavedJobs: 'unsaved job changes',
  unsavedPriceList: 'unsaved price list changes',
};

function describeFormat(job, size) {
  if (!size || job.foldStyle === 'flat') {
    return size?.label;
  }
  const construction = isBoundStyle(job.foldStyle)
    ? jobStrings.formatPageCount(job.pageCount)
    : FOLD_STYLE_LABELS[job.foldStyle];
  return `${size.label}, ${construction}`;
}

export const homeStrings = {
  priceList: 'Price list',
  settings: 'Settings',
  emptyTitle: 'No jobs yet',
  emptyWithoutPriceList:
    'Add your printer’s prices, or start from sample prices and change them later.',
  emptyWithPriceList:
    'Choose a size, paper and quantity, and watch the price change as you go.',
  createPriceList: 'Create price list',
  completePriceList: 'Complete price list',
  newJob: 'New job',
  privacyNote: 'No account. Works offline.',
  search: 'Search jobs',
  statusFilter: 'Status',
  allStatuses: 'All',
  noResultsTitle: 'No matching jobs',
  noResultsMessage: 'Try another word or status.',
  showAllJobs: 'Show all jobs',
  describeJob: (job, size) =>
    joinDetails(
      PRODUCT_TYPE_LABELS[job.productType],
      describeFormat(job, size),
      preventLineBreaks(jobStrings.formatCopyCount(job.quantity)),
    ),
  formatMoreActionsLabel: name => `More actions for ${name}`,
  missingPrices: 'Needs the price list',
  missingPricesMessage: 'Complete and save the price list to open this job.',
  duplicated: 'Job duplicated',
  deleted: 'Job deleted',
  formatDuplicateTitle: name => `Duplicate “${name}”?`,
  duplicateMessage: 'The copy starts as a draft, at today’s prices.',
  formatDeleteTitle: name => `Delete “${name}”?`,
  deleteMessage:
    'The job goes, with its designs and fit reports. This cannot be undone.',
  deleteJob: 'Delete job',
  duplicateJob: 'Duplicate job',
  unreadableTitle: 'Some data could not be read',
  formatUnreadableMessage: tableNames =>
    `Affected: ${formatList(
      tableNames.map(name => TABLE_LABELS[name]),
    )}. Everything else has loaded, and a copy of the damaged data is kept.`,
  discardUnreadable: 'Discard unreadable data',
  discardUnreadableTitle: 'Discard unreadable data?',
  discardUnreadableMessage:
    'The damaged copy is deleted for good, with any design that only it used. Everything that loaded is kept.',
  describeUnsavedJob: name =>
    name ? `Unsaved changes to “${name}”` : 'Unsaved changes to a new job',
  unsavedPriceList: 'Unsaved changes to your price list',
  continueEditing: 'Continue editing',
  discardEdits: 'Discard changes',
  discardEditsTitle: 'Discard changes?',
  formatDiscardEditsMessage: description => `${description} will be lost.`,
};
