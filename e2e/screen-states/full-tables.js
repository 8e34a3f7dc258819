const MAX_OPTION_COUNT = 200;
const SELECTED_INDEX = 120;

// Each takes an option of the demo data and the 1-based number of its variant.
const VARIANT_FACTORIES = {
  sizes: (size, number) => ({
    widthMm: size.widthMm + number,
    basePerUnit: addThousandths(size.basePerUnit, number),
  }),
  papers: (paper, number) => ({
    perUnit: addThousandths(paper.perUnit, number),
  }),
  colorModes: (colorMode, number) => ({
    multiplier: addThousandths(colorMode.multiplier, 10 * number),
  }),
  finishes: (finish, number) => ({ flatFee: finish.flatFee + number }),
  turnaroundTiers: (tier, number) => ({
    businessDays: tier.businessDays + number,
  }),
};

function addThousandths(value, count) {
  return Number((value + count / 1000).toFixed(3));
}

function fillGroup(options, createVariant) {
  return Array.from({ length: MAX_OPTION_COUNT }, (_, index) => {
    const option = options[index % options.length];
    const number = Math.floor(index / options.length);
    return number === 0
      ? option
      : {
          ...option,
          ...createVariant(option, number),
          id: `${option.id}-${number}`,
          label: `${option.label} no. ${number}`,
        };
  });
}

/**
 * Fills each group of the demo data's `tables` to its limit. Every job takes its
 * paper, finish and turnaround from `SELECTED_INDEX`, far down the lists.
 */
function createFullTables(tables) {
  const groups = Object.fromEntries(
    Object.entries(VARIANT_FACTORIES).map(([group, createVariant]) => [
      group,
      fillGroup(tables[group], createVariant),
    ]),
  );
  const jobs = tables.jobs.map(job => ({
    ...job,
    paperId: groups.papers[SELECTED_INDEX].id,
    finishIds: [groups.finishes[SELECTED_INDEX].id],
    turnaroundId: groups.turnaroundTiers[SELECTED_INDEX].id,
  }));
  return { ...groups, jobs };
}

module.exports = { createFullTables };
