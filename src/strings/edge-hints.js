import { formatList, joinDetails } from './common';

const EDGE_COUNT = 4;

const MESSAGES_BY_REASON = {
  'wrong-shape':
    'The edges are checked once the design matches the shape of the job.',
  'low-resolution':
    'There is too little detail at this size. Check the edges by eye.',
  'no-margin': 'Set a bleed or a safe margin in Settings to check the edges.',
  unreadable: 'The design could not be read. Choose it again.',
};

const FIXES_BY_KIND = {
  'margin-content': 'Move inside the safe line',
  'blank-bleed': 'Extend the artwork to the bleed line',
};

function formatEdges(edges) {
  if (edges.length === EDGE_COUNT) {
    return 'every edge';
  }
  return `the ${formatList(edges)} ${edges.length === 1 ? 'edge' : 'edges'}`;
}

function describeUncertainEdges(edges) {
  return `A photo or fine detail reaches ${formatEdges(
    edges,
  )}. Check there by eye.`;
}

export const edgeHintStrings = {
  title: 'Edge hints',
  formatBadge: ({ status, hints }) =>
    ({
      clear: 'None found',
      found: `${hints.length} to check`,
      'cannot-tell': 'Cannot tell',
    }[status]),
  formatSummary: ({ status, reason, uncertainEdges }) =>
    ({
      checking: 'Checking the edges…',
      clear: 'No text or logos seen outside the safe line.',
      found: 'Advice only. Tap to see each area.',
      'cannot-tell':
        MESSAGES_BY_REASON[reason] ?? describeUncertainEdges(uncertainEdges),
    }[status]),
  hintTitles: {
    'margin-content': edge => `Content near the ${edge} edge`,
    'blank-bleed': edge => `Blank bleed on the ${edge} edge`,
  },
  formatHintDetail: ({ kind, areaCount, isBleedMissing }) =>
    joinDetails(
      areaCount > 1 && `${areaCount} areas`,
      // Enlarging a design to fill the bleed moves its content outwards.
      isBleedMissing ? 'Add bleed, then check again' : FIXES_BY_KIND[kind],
    ),
  uncertainTitle: 'Cannot tell everywhere',
  formatUncertainDetail: describeUncertainEdges,
};
