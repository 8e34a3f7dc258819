import { ClipOp, Skia } from '@shopify/react-native-skia';
import { formatDateWithYear } from '../../domain/format/format-date';
import { findEvenMargin } from '../../domain/preflight/fit-advice';
import { countWarnings, hasFailure } from '../../domain/preflight/fit-report';
import { joinDetails } from '../../strings/common';
import { fitAdviceStrings } from '../../strings/fit-advice';
import {
  fitCheckerStrings as strings,
  formatFitSize,
  formatPixelSize,
  VERDICT_LABELS,
} from '../../strings/fit-checker';
import { describeVerdicts } from '../../strings/fit-verdicts';
import { spacing, tones } from '../../theme';
import {
  createColumnsBlock,
  createRowBlock,
  createRuleBlock,
  createStackBlock,
  createTextBlock,
  fillRect,
} from '../document/blocks';
import { createProofBlock } from './proof-block';

const BADGE_WIDTH = 52;

function createPillBlock(text, { verdict, variant }) {
  const { color, fill } = tones[verdict];
  const style = { variant, color, isBold: true, align: 'center' };
  return ({ width, createParagraph }) => {
    const paragraph = createParagraph(text, style, width);
    const height = paragraph.getHeight() + 2 * spacing.xs;
    const rect = { x: 0, y: 0, width, height };
    return {
      height,
      draw(canvas) {
        const pill = Skia.RRectXY(rect, height / 2, height / 2);
        canvas.clipRRect(pill, ClipOp.Intersect, true);
        fillRect(canvas, rect, fill);
        paragraph.paint(canvas, 0, spacing.xs);
      },
    };
  };
}

function getSummary(result) {
  if (hasFailure(result)) {
    return { verdict: 'fail', text: strings.reportFailed };
  }
  const warningCount = countWarnings(result);
  return warningCount > 0
    ? { verdict: 'warn', text: strings.formatWarningSummary(warningCount) }
    : { verdict: 'pass', text: strings.reportPassed };
}

function createTitledBlock(title, detail) {
  return createStackBlock([
    createTextBlock(title, { variant: 'body', isBold: true }),
    createTextBlock(detail, { color: 'textSecondary' }),
  ]);
}

function createVerdictBlock({ title, verdict, finding, fix }) {
  return createStackBlock([
    createColumnsBlock({
      left: createTitledBlock(title, finding),
      right: createPillBlock(VERDICT_LABELS[verdict], {
        verdict,
        variant: 'badge',
      }),
      rightWidth: BADGE_WIDTH,
    }),
    fix && createTextBlock(fix, { color: 'primary', isBold: true }),
  ]);
}

/** Crop marks explain a wrong shape, so whoever exports the file is told of them. */
function createEvenMarginBlocks(fit) {
  const evenMargin = findEvenMargin(fit);
  if (!evenMargin) {
    return [];
  }
  const { title, detail } = fitAdviceStrings.evenMargin(
    evenMargin,
    fit.settings,
  );
  return [createRuleBlock(), createTitledBlock(title, detail)];
}

/**
 * Returns the document blocks of the report on one side of a job.
 *
 * @param {object} options.fit an element of selectFits that has a design
 * @param {object} options.image the SkImage of that design's preview
 * @param {?string} options.sideLabel null for a one-sided job
 * @param {string} options.date YYYY-MM-DD
 */
export function createReportBlocks({
  fit,
  image,
  jobName,
  foldStyle,
  sideLabel,
  date,
}) {
  const { design, result, settings } = fit;
  const { verdict, text } = getSummary(result);
  const facts = [
    { label: strings.reportSize, value: formatFitSize(fit) },
    { label: strings.reportSide, value: sideLabel },
    { label: strings.reportFile, value: design.fileName },
    { label: strings.reportPixels, value: formatPixelSize(design) },
  ];
  return [
    createStackBlock([
      settings.businessName &&
        createTextBlock(settings.businessName, {
          variant: 'heading',
          color: 'primary',
        }),
      createTextBlock(
        joinDetails(strings.reportHeading, formatDateWithYear(date)),
        { color: 'textSecondary' },
      ),
    ]),
    createStackBlock(
      [
        createTextBlock(jobName, { variant: 'title', color: 'primary' }),
        createPillBlock(text, { verdict, variant: 'body' }),
        createProofBlock({ fit, image, foldStyle }),
        createStackBlock(
          facts.filter(fact => fact.value).map(createRowBlock),
          spacing.xs,
        ),
      ],
      spacing.md,
    ),
    ...describeVerdicts(fit).flatMap(row => [
      createRuleBlock(),
      createVerdictBlock(row),
    ]),
    ...createEvenMarginBlocks(fit),
    createRuleBlock(),
    createTextBlock(strings.reportFootnote, { color: 'textSecondary' }),
  ];
}
