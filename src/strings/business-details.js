import { formatPercent } from '../domain/format/format-number';
import { joinDetails } from './common';

/** Formats "VAT 20%". */
export function formatTaxRate({ taxLabel, taxPct }) {
  return `${taxLabel || 'Tax'} ${formatPercent(taxPct)}`;
}

export const businessDetailsStrings = {
  title: 'Business details and tax',
  describeDetails: settings =>
    joinDetails(
      settings.businessName || settings.businessContact,
      settings.taxPct !== null && formatTaxRate(settings),
    ) || 'Add your name, contact line and tax',
  introduction: 'These appear on the quotes you share. All are optional.',
  business: 'Your business',
  businessName: 'Business name',
  businessContact: 'Contact line',
  contactHint: 'Phone, email, website or address',
  tax: 'Tax',
  taxLabel: 'Tax name',
  taxLabelHint: 'Such as VAT or GST',
  taxPct: 'Tax rate',
  taxPctHint: 'Empty for no tax',
  formatTaxExample: (netAmount, grossAmount) =>
    `Tax is added on quotes only. A job priced at ${netAmount} is quoted at ${grossAmount}.`,
  saved: 'Business details saved',
};
