import { FAILING_BELOW_DPI } from '../domain/preflight/check-fit';
import { formatCount, formatList } from './common';

export const settingsStrings = {
  title: 'Settings',
  units: 'Units',
  unitLabels: { mm: 'mm', in: 'in' },
  fitCheck: 'Fit check',
  bleed: 'Bleed',
  bleedHint: 'Extra image trimmed off each edge',
  safeMargin: 'Safe margin',
  safeMarginHint: 'Keep text this far inside the trim',
  minDpi: 'Minimum DPI',
  minDpiHint: `Below ${FAILING_BELOW_DPI} always fails`,
  dpi: 'DPI',
  saved: 'Settings saved',
  formatDemotionTitle: jobCount =>
    `Return ${formatCount(jobCount, 'job')} to draft?`,
  demotionMessage:
    'Checked and ready jobs that this change affects will need a re-check.',
  demotionAction: 'Save anyway',
  quotes: 'Quotes',
  yourData: 'Your data',
  about: 'About and privacy',
  aboutHint: 'No account, no tracking, no network',
  deleteAll: 'Delete all data',
  describeData: ({ jobCount, designCount, hasPriceList }) =>
    formatList([
      formatCount(jobCount, 'job'),
      formatCount(designCount, 'design'),
      hasPriceList ? 'your price list' : 'your settings',
    ]),
  deleteAllTitle: 'Delete all data?',
  formatDeleteAllMessage: contents =>
    `This removes ${contents} from this device, and Quoin starts afresh. It cannot be undone.`,
  deleteAllAction: 'Delete everything',
  deletedAll: 'All data deleted',
  couldNotDelete: 'Could not delete everything. Try again.',
};
