export const getSum = values => values.reduce((sum, value) => sum + value, 0);

export const getMean = values => getSum(values) / values.length;
