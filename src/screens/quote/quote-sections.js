// A section of the quote is `{ title, rows: [{ label, value }], total }`, where
// `title` and `total` are optional and every value is formatted text.
import { isBoundStyle } from '../../domain/folding/fold-styles';
import { getFinishedSize } from '../../domain/folding/piece-sizes';
import { formatDimensions } from '../../domain/format/format-length';
import { formatMoney, formatUnitPrice } from '../../domain/format/format-money';
import { calculatePrice } from '../../domain/pricing/calculate-price';
import { addTax } from '../../domain/quote/add-tax';
import { getOtherQuantities } from '../../domain/quote/get-other-quantities';
import { formatTaxRate } from '../../strings/business-details';
import { joinDetails } from '../../strings/common';
import { foldStrings } from '../../strings/fold';
import {
  BREAKDOWN_LABELS,
  FOLD_STYLE_LABELS,
  jobStrings,
} from '../../strings/job';
import { INK_LEVEL_LABELS } from '../../strings/options';
import { quoteDocumentStrings as strings } from '../../strings/quote';

function getFoldRows({ job, trimSize, settings }) {
  const { foldStyle, pageCount } = job;
  const styleLabel = FOLD_STYLE_LABELS[foldStyle];
  if (foldStyle === 'flat') {
    return [];
  }
  if (isBoundStyle(foldStyle)) {
    const value = `${styleLabel}, ${jobStrings.formatPageCount(pageCount)}`;
    return [{ label: strings.binding, value }];
  }
  const finishedSize = getFinishedSize({ foldStyle, trimSize });
  return [
    { label: strings.fold, value: styleLabel },
    {
      label: foldStrings.finishedSize,
      value: foldStrings.formatSize(finishedSize, settings.units),
    },
  ];
}

export function getSpecificationSection({ job, options, trimSize, settings }) {
  const { size, paper, colorMode, finishes, turnaroundTier } = options;
  const rows = [
    {
      label: strings.size,
      value: strings.describeSize(
        size,
        formatDimensions(trimSize, settings.units),
      ),
    },
    ...getFoldRows({ job, trimSize, settings }),
    { label: strings.paper, value: strings.describePaper(paper) },
    { label: strings.color, value: strings.describeColorMode(colorMode) },
    { label: strings.ink, value: INK_LEVEL_LABELS[job.inkLevel] },
    finishes.length > 0 && {
      label: strings.formatFinishes(finishes.length),
      value: finishes.map(finish => finish.label).join(', '),
    },
    {
      label: strings.turnaround,
      value: strings.describeTurnaround(turnaroundTier),
    },
  ];
  return { rows: rows.filter(Boolean) };
}

export function getBreakdownSection({ job, priceList }) {
  return {
    title: strings.breakdown,
    rows: calculatePrice(job, priceList).breakdownLines.map(
      ({ key, amount }) => ({
        label: BREAKDOWN_LABELS[key],
        value: formatMoney(amount, priceList.currency),
      }),
    ),
  };
}

/** Formats what `quantity` copies cost. `unitPrice` includes the tax, as `gross` does. */
function formatAmounts({ job, priceList, settings }, quantity) {
  const { currency } = priceList;
  const { total } = calculatePrice({ ...job, quantity }, priceList);
  const { tax, grossAmount } = addTax(total, {
    taxPct: settings.taxPct ?? 0,
    currency,
  });
  return {
    net: formatMoney(total, currency),
    tax: formatMoney(tax, currency),
    gross: formatMoney(grossAmount, currency),
    unitPrice: formatUnitPrice(grossAmount.div(quantity), currency),
  };
}

export function getPriceSection(inputs) {
  const { job, settings } = inputs;
  const { net, tax, gross, unitPrice } = formatAmounts(inputs, job.quantity);
  return {
    rows:
      settings.taxPct === null
        ? []
        : [
            { label: strings.price, value: net },
            { label: formatTaxRate(settings), value: tax },
          ],
    total: {
      label: jobStrings.total,
      value: gross,
      detail: strings.formatUnitPrice(unitPrice, settings.taxPct > 0),
    },
  };
}

export function getOtherQuantitiesSection(inputs) {
  return {
    title: strings.formatOtherQuantities(inputs.settings.taxPct > 0),
    rows: getOtherQuantities(inputs.job.quantity).map(quantity => {
      const { gross, unitPrice } = formatAmounts(inputs, quantity);
      return {
        label: joinDetails(
          jobStrings.formatCopyCount(quantity),
          jobStrings.formatUnitPrice(unitPrice),
        ),
        value: gross,
      };
    }),
  };
}
