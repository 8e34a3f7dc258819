import { isBoundStyle } from '../../domain/folding/fold-styles';
import {
  formatDateWithYear,
  formatLongDate,
} from '../../domain/format/format-date';
import {
  formatDimensions,
  formatLength,
} from '../../domain/format/format-length';
import { getJobOptions, getTrimSize } from '../../domain/jobs/job-options';
import { getExportTarget } from '../../domain/preflight/check-fit';
import { getReadyDate } from '../../domain/schedule/get-ready-date';
import { getJobName } from '../../store/job-names';
import { joinDetails } from '../../strings/common';
import {
  quoteDocumentStrings as strings,
  quoteStrings,
} from '../../strings/quote';
import {
  getBreakdownSection,
  getOtherQuantitiesSection,
  getPriceSection,
  getSpecificationSection,
} from './quote-sections';

function getArtworkScope(job, colorMode) {
  if (isBoundStyle(job.foldStyle)) {
    return 'page';
  }
  return colorMode.sides === 2 ? 'side' : 'sheet';
}

function getArtworkNote({ job, options, trimSize, settings }) {
  const { units, bleedMm } = settings;
  const { bleedSize, pixelSize, dpi } = getExportTarget({ trimSize, settings });
  return strings.formatArtworkNote({
    scope: getArtworkScope(job, options.colorMode),
    pixelSize,
    dimensions: formatDimensions(bleedSize, units),
    dpi,
    bleed: bleedMm > 0 && formatLength(bleedMm, units),
  });
}

/**
 * Returns all the text of a quote, for both the image and screen readers. `job`
 * must have a price. A text that does not apply is empty.
 */
export function getQuoteContent(
  { job, priceList, settings, today },
  { hasBreakdown, hasOtherQuantities },
) {
  const options = getJobOptions(job, priceList);
  const trimSize = getTrimSize(options.size, job.orientation);
  const inputs = { job, options, trimSize, priceList, settings };
  const readyDate = getReadyDate(today, options.turnaroundTier.businessDays);
  return {
    heading: settings.businessName || quoteStrings.title,
    contactLine: settings.businessContact,
    dateLine: joinDetails(
      settings.businessName && quoteStrings.title,
      formatDateWithYear(today),
    ),
    jobName: getJobName(job, priceList),
    quantityLine: strings.describeRun(job),
    warning: priceList.isSample ? strings.sampleWarning : '',
    sections: [
      getSpecificationSection(inputs),
      hasBreakdown && getBreakdownSection(inputs),
      getPriceSection(inputs),
      hasOtherQuantities && getOtherQuantitiesSection(inputs),
    ].filter(Boolean),
    notes: [
      strings.formatReadyNote(formatLongDate(readyDate, today)),
      getArtworkNote(inputs),
    ],
  };
}

function listSectionLines({ title, rows, total }) {
  const formatRow = ({ label, value }) => `${label}: ${value}`;
  return [
    title,
    ...rows.map(formatRow),
    total && formatRow(total),
    total?.detail,
  ];
}

/** Returns `content` as plain text in reading order: a list of lines for each part of the page. */
export function getTranscript(content) {
  return [
    [
      content.heading,
      content.contactLine,
      content.dateLine,
      content.jobName,
      content.quantityLine,
      content.warning,
    ],
    ...content.sections.map(listSectionLines),
    content.notes,
  ].map(lines => lines.filter(Boolean));
}
