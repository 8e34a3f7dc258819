const DIGIT_RUN = /\p{Nd}+/u;

const [, groupSeparator, decimalSeparator] = new Intl.NumberFormat()
  .format(12345.6)
  // Numbers are shown in Latin digits, so Arabic separators become Latin too.
  .replace('٬', ',')
  .replace('٫', '.')
  .split(DIGIT_RUN);

export const DEVICE_SEPARATORS = { groupSeparator, decimalSeparator };

const affixesByCurrency = new Map();

/**
 * Returns the text that the device's locale puts around an amount, as
 * `{ prefix, suffix }`. Only the affixes come from Intl: it formats doubles,
 * which cannot hold every total, and each call crosses to native on Hermes.
 */
export function getCurrencyAffixes(currency) {
  if (!affixesByCurrency.has(currency)) {
    const [prefix, suffix] = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .split(DIGIT_RUN);
    affixesByCurrency.set(currency, { prefix, suffix });
  }
  return affixesByCurrency.get(currency);
}
