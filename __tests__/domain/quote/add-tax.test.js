import Big from 'big.js';
import { addTax } from '../../../src/domain/quote/add-tax';

test.each([
  ['EUR', '190', 20, '38', '228'],
  ['EUR', '190', 0, '0', '190'],
  ['EUR', '20.1', 5, '1.01', '21.11'],
  ['USD', '130', 8.875, '11.54', '141.54'],
  ['JPY', '12855', 10, '1286', '14141'],
  ['KWD', '10.01', 5, '0.501', '10.511'],
  ['EUR', '9999999999.99', 20, '2000000000', '11999999999.99'],
])(
  '%s %s at %d percent adds %s',
  (currency, netAmount, taxPct, expectedTax, expectedGross) => {
    const { tax, grossAmount } = addTax(Big(netAmount), { taxPct, currency });

    expect([tax.toFixed(), grossAmount.toFixed()]).toEqual([
      expectedTax,
      expectedGross,
    ]);
  },
);
