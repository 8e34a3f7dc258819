const DIGIT_RUN = /\p{Nd}+/u;

/** Returns the first separator in the device's format of `number`, or ''. */
function getSeparator(number) {
  return (
    new Intl.NumberFormat()
      .format(number)
      // Numbers are shown in Latin digits, so Arabic separators become Latin too.
      .replace('٬', ',')
      .replace('٫', '.')
      .split(DIGIT_RUN)[1]
  );
}

// Each comes from its own number, because some locales do not group digits.
export const DEVICE_SEPARATORS = {
  groupSeparator: getSeparator(1000000),
  decimalSeparator: getSeparator(1.5),
};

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
