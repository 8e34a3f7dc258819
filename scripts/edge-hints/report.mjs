const FRAME_DURATION_MS = 1000 / 60;

/** Prints one row, made by `summarizeTrials`, for each value of the trials' `key`. */
function printTable(trials, key, summarizeTrials) {
  const values = [...new Set(trials.map(trial => trial[key]))].sort();
  const rows = values.map(value => [
    value,
    summarizeTrials(trials.filter(trial => trial[key] === value)),
  ]);
  console.table(Object.fromEntries(rows));
}

function formatRate(items, predicate) {
  const count = items.filter(predicate).length;
  return items.length === 0
    ? ''
    : `${count}/${items.length} ${((100 * count) / items.length).toFixed(1)}%`;
}

function getPercentile(values, percent) {
  const sortedValues = values.toSorted((first, second) => first - second);
  const index = Math.ceil((percent / 100) * values.length) - 1;
  return Number(sortedValues[index].toFixed(1));
}

function summarizeAccuracy(trials) {
  const defectTrials = trials.filter(trial => trial.hasDefect);
  return {
    found: formatRate(defectTrials, trial => trial.isFound),
    'cannot tell': formatRate(trials, trial => trial.isUncertain),
    missed: formatRate(defectTrials, trial => trial.isMissed),
    'false alarm': formatRate(trials, trial => trial.isFalseAlarm),
  };
}

function summarizeChunkTimes(trials) {
  const timesMs = trials.flatMap(trial => trial.chunkTimesMs);
  const totalsMs = trials.map(trial =>
    trial.chunkTimesMs.reduce((sum, timeMs) => sum + timeMs),
  );
  return {
    'median decode (ms)': getPercentile(
      trials.map(trial => trial.decodeTimeMs),
      50,
    ),
    'median chunk (ms)': getPercentile(timesMs, 50),
    '99th percentile (ms)': getPercentile(timesMs, 99),
    'longest (ms)': getPercentile(timesMs, 100),
    'over a frame': formatRate(timesMs, timeMs => timeMs > FRAME_DURATION_MS),
    'median total (ms)': getPercentile(totalsMs, 50),
  };
}

export function printAccuracy(trials) {
  printTable(trials, 'scenarioName', summarizeAccuracy);
  printTable(trials, 'sizeName', summarizeAccuracy);
}

export function printChunkTimes(trials) {
  printTable(trials, 'sizeName', summarizeChunkTimes);
}
