/**
 * Returns the last integer from `min` to `max` that satisfies `predicate`, or
 * `min - 1` if none does. `predicate` must not be true again once it is false.
 */
export function findLastInteger({ min, max }, predicate) {
  let lower = min - 1;
  let upper = max;
  while (lower < upper) {
    const middle = Math.floor((lower + upper + 1) / 2);
    if (predicate(middle)) {
      lower = middle;
    } else {
      upper = middle - 1;
    }
  }
  return lower;
}
