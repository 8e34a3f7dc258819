export const getSum = values => values.reduce((sum, value) => sum + value, 0);

export const getMean = values => getSum(values) / values.length;

/** Returns the nearest-rank `percentile` (above 0, up to 100) of `values`. */
export function getPercentile(values, percentile) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil((percentile / 100) * values.length) - 1];
}

export const getMedian = values => getPercentile(values, 50);
