import { spacing } from '../../theme';
import {
  createColumnsBlock,
  createRowBlock,
  createRuleBlock,
  createStackBlock,
  createTextBlock,
} from '../document/blocks';
import { createThumbnailBlock, getThumbnailWidth } from './thumbnail-block';

// A longer total is set in smaller type, so that it does not wrap between digits.
const MAX_LARGE_TOTAL_LENGTH = 21;

const HEADING_STYLE = { variant: 'heading', color: 'primary' };
const SECONDARY_STYLE = { color: 'textSecondary' };

function createHeaderBlock(content, sheet) {
  const business = createStackBlock([
    createTextBlock(content.heading, HEADING_STYLE),
    content.contactLine && createTextBlock(content.contactLine),
    createTextBlock(content.dateLine, SECONDARY_STYLE),
  ]);
  const job = createStackBlock([
    createTextBlock(content.jobName, { variant: 'title', color: 'primary' }),
    createTextBlock(content.quantityLine, SECONDARY_STYLE),
  ]);
  return createColumnsBlock({
    left: createStackBlock([business, job], spacing.md),
    right: createThumbnailBlock(sheet),
    rightWidth: getThumbnailWidth(sheet.trimSize),
  });
}

function createTotalBlock({ label, value, detail }) {
  const variant = value.length > MAX_LARGE_TOTAL_LENGTH ? 'body' : 'display';
  return createStackBlock([
    createRowBlock({
      label,
      value,
      labelStyle: HEADING_STYLE,
      valueStyle: { variant, color: 'primary', isBold: true },
    }),
    createTextBlock(detail, { ...SECONDARY_STYLE, align: 'right' }),
  ]);
}

function createSectionBlocks({ title, rows, total }) {
  return [
    createRuleBlock(),
    createStackBlock(
      [
        title && createTextBlock(title, { color: 'primary', isBold: true }),
        ...rows.map(createRowBlock),
        total && createTotalBlock(total),
      ],
      spacing.xs,
    ),
  ];
}

/** Lays out the result of getQuoteContent. For `sheet`, see createThumbnailBlock. */
export function createQuoteBlocks(content, sheet) {
  return [
    createHeaderBlock(content, sheet),
    content.warning &&
      createTextBlock(content.warning, { color: 'warn', isBold: true }),
    ...content.sections.flatMap(createSectionBlocks),
    createRuleBlock(),
    ...content.notes.map(note => createTextBlock(note, SECONDARY_STYLE)),
  ];
}
