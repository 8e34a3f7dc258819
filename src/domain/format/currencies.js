import currencyCodes from 'currency-codes';

// ISO 4217 assigns metals, bond units and test codes to "ZZ" pseudo-countries.
function isLegalTender({ countries }) {
  return !/^zz\d/i.test(countries[0]);
}

/** `{ code, name, digits, countries }` of every ISO 4217 currency, ordered by code. */
export const CURRENCIES = currencyCodes.data
  .filter(isLegalTender)
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    digits,
    countries,
  }));

const currenciesByCode = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code) {
  return currenciesByCode.has(code);
}

export function getCurrency(code) {
  return currenciesByCode.get(code);
}

// Accounting units and parallel codes that sort before their country's currency.
const SECONDARY_CODES = ['CHE', 'CLF', 'CUC', 'UYI', 'VED'];

/**
 * Returns the currency code for the region of a BCP 47 `locale`. An ISO 4217 code
 * starts with its country's code. Without such a code, as in the euro area, the
 * result is EUR.
 */
export function getLocaleCurrency(locale) {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const currency = CURRENCIES.find(
    ({ code }) =>
      code.slice(0, 2) === region && !SECONDARY_CODES.includes(code),
  );
  return currency?.code ?? 'EUR';
}

export const DEVICE_CURRENCY = getLocaleCurrency(
  new Intl.NumberFormat().resolvedOptions().locale,
);
