import { formatPercent } from '../domain/format/format-number';
import { formatList } from './common';
import { jobStrings } from './job';
import { INK_LEVEL_LABELS } from './options';

export const INK_LABELS = {
  cyan: 'Cyan',
  magenta: 'Magenta',
  yellow: 'Yellow',
  black: 'Black',
};

/** What to expect of each ink level, by the paper's coating. */
const QUALITY_NOTES = {
  uncoated: {
    light:
      'Uncoated paper suits light coverage. Expect a soft, natural look that is easy to write on.',
    medium:
      'Uncoated paper absorbs ink, so medium coverage prints a little darker and less vivid than on screen.',
    heavy:
      'Heavy coverage on uncoated paper may look dull and dry slowly. A silk or gloss paper keeps dark colours rich.',
  },
  matte: {
    light:
      'Matte paper suits light coverage. Expect sharp text that reads without glare.',
    medium:
      'Matte paper holds medium coverage well. Expect even, slightly muted colour.',
    heavy:
      'Heavy coverage on matte paper scuffs easily and takes longer to dry. A laminate protects dark areas.',
  },
  silk: {
    light:
      'Silk paper suits light coverage. Expect clean tints, sharp text and quick drying.',
    medium:
      'Silk paper holds medium coverage well. Expect crisp colour and normal drying.',
    heavy:
      'Heavy coverage looks rich on silk paper, but dark areas can rub or crack on a fold. A laminate protects them.',
  },
  gloss: {
    light:
      'Gloss paper keeps light coverage bright and sharp. Glare can make long text harder to read.',
    medium:
      'Gloss paper holds medium coverage well. Expect vivid colour and fine detail in photos.',
    heavy:
      'Gloss paper carries heavy coverage best. Expect deep colour, though dark areas show fingerprints.',
  },
};

// Replaces the notes that speak of colour.
const BLACK_QUALITY_NOTES = {
  uncoated: {
    medium:
      'Uncoated paper absorbs ink, so medium coverage prints a little darker and softer than on screen.',
    heavy:
      'Heavy coverage on uncoated paper may look dull and dry slowly. A silk or gloss paper keeps blacks deep.',
  },
  matte: {
    medium: 'Matte paper holds medium coverage well. Expect soft, even greys.',
  },
  silk: {
    medium:
      'Silk paper holds medium coverage well. Expect smooth greys and normal drying.',
  },
  gloss: {
    medium:
      'Gloss paper holds medium coverage well. Expect strong contrast and fine detail in photos.',
    heavy:
      'Gloss paper carries heavy coverage best. Expect deep blacks, though dark areas show fingerprints.',
  },
};

export const inkStrings = {
  title: 'Ink coverage',
  toolLabel: 'Ink',
  formatSurcharge: surchargePct =>
    surchargePct === 0
      ? 'No ink surcharge'
      : `${formatPercent(surchargePct)} ink surcharge`,
  formatSwatchCaption: paper => `On ${paper.label}`,
  describeSwatch({ paper, inkTier, colorMode }) {
    const dots = colorMode.isBlackOnly ? 'black dots' : 'print dots';
    const coverage = formatPercent(inkTier.coveragePct);
    return `Magnified ${dots} at ${coverage} coverage on ${paper.label}`;
  },
  describeQuality: ({ paper: { coating }, inkTier: { level }, colorMode }) =>
    (colorMode.isBlackOnly && BLACK_QUALITY_NOTES[coating][level]) ||
    QUALITY_NOTES[coating][level],

  noDesignTitle: 'Not sure which level?',
  noDesignMessage: 'Attach your design to see how much of each ink it uses.',
  chooseDesign: 'Choose design',
  estimateTitle: 'Estimated from your design',
  estimating: 'Measuring the ink…',
  unreadableTitle: 'Could not read image',
  formatUnreadableMessage: sideNoun =>
    `The ${sideNoun} design is missing or damaged. Choose it again to estimate its ink.`,
  formatCoverage: coveragePct => `About ${formatPercent(coveragePct)} coverage`,
  coverageScale: 'Solid black is about 100%',
  describeMatchingLevel: level => `Matches ${INK_LEVEL_LABELS[level]}`,
  describeSuggestedLevel: level => `Suggests ${INK_LEVEL_LABELS[level]}`,
  formatAcceptLevelLabel: (level, differenceText) =>
    jobStrings.formatApplyOptionLabel(INK_LEVEL_LABELS[level], differenceText),
  /** `sideNouns` holds getSideNoun of each side that has a design. */
  describeBasis(colorMode, sideNouns) {
    const assumption = colorMode.isBlackOnly
      ? 'Black ink only, so colours count as greys.'
      : 'Assumes full-colour printing.';
    if (colorMode.sides === 1) {
      return assumption;
    }
    return sideNouns.length === 2
      ? `Average of ${formatList(sideNouns)}.\n${assumption}`
      : `Only the ${sideNouns[0]} has a design.\n${assumption}`;
  },
};
