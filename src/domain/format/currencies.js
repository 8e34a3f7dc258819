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
