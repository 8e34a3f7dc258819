import Big from 'big.js';

function roundTowardNegative(amount, digits) {
  return amount.round(digits, amount.lt(0) ? Big.roundUp : Big.roundDown);
}

/**
 * Rounds exact `lines` to `digits` decimals so that they add up to the rounded
 * `total`: each is rounded down, and the lines with the largest remainders
 * receive the minor units that are left.
 */
export function allocateTotal(lines, total, digits) {
  const minorUnit = Big(`1e-${digits}`);
  const amounts = lines.map(line => roundTowardNegative(line.amount, digits));
  const unallocatedUnitCount = amounts
    .reduce((rest, amount) => rest.minus(amount), total)
    .times(10 ** digits)
    .toNumber();
  const roundedUpIndexes = lines
    .map((line, index) => ({
      index,
      remainder: line.amount.minus(amounts[index]),
    }))
    .sort((first, second) => second.remainder.cmp(first.remainder))
    .slice(0, unallocatedUnitCount)
    .map(({ index }) => index);
  return lines.map(({ key }, index) => ({
    key,
    amount: roundedUpIndexes.includes(index)
      ? amounts[index].plus(minorUnit)
      : amounts[index],
  }));
}
