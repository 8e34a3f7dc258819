import { describeVerdicts } from './fit-verdicts';
import { getSideLabels } from './job';

/** Joins the lines that `listLines(fit)` returns, naming the side if there are two. */
function joinSideLines(fits, listLines) {
  const sideLabelsByLine = new Map();
  for (const fit of fits) {
    for (const line of listLines(fit)) {
      sideLabelsByLine.set(
        line,
        sideLabelsByLine.has(line)
          ? 'Both sides'
          : getSideLabels(fit.foldStyle)[fit.side],
      );
    }
  }
  return Array.from(sideLabelsByLine, ([line, sideLabel]) =>
    fits.length > 1 ? `${sideLabel} · ${line}` : line,
  ).join('\n\n');
}

function listFindings(fit, verdict) {
  return describeVerdicts(fit)
    .filter(row => row.verdict === verdict && row.fix)
    .map(({ title, finding, fix }) => `${title}: ${finding}\n${fix}`);
}

/** Lists what keeps a job a draft. */
export function describeProblems(fits, missingFileSides) {
  return joinSideLines(fits, fit => {
    if (missingFileSides.includes(fit.side)) {
      return ['The design file is no longer on this device. Choose it again.'];
    }
    return fit.design ? listFindings(fit, 'fail') : [];
  });
}

/** Lists the warnings and the sides without a design. Empty when there are none. */
export function describeWarnings(fits) {
  return joinSideLines(fits, fit =>
    fit.design ? listFindings(fit, 'warn') : ['No design attached'],
  );
}

export const fitStatusStrings = {
  attach: 'Attach to job',
  recheck: 'Re-check',
  markReady: 'Mark ready',
  attachedAndChecked: 'Attached. The job is checked and saved.',
  attachedAsDraft: 'Attached. The job stays a draft until no check fails.',
  checked: 'Job checked and saved',
  ready: 'Job marked ready',
  unattachedTitle: 'Attach your design?',
  unattachedMessage:
    'The previews and the quote show a design once it is attached. Attaching also saves the job.',
  problemsTitle: 'Not ready to print',
  showDesign: 'Go to design',
  warningsTitle: 'Mark ready with warnings?',
};
