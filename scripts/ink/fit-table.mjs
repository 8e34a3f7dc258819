// Fits src/domain/ink/ink-table.json to test/cases/ink-patches.csv.
// Usage: npm run ink:fit
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import prettier from 'prettier';
import { importAppModules } from '../support/import-app-modules.mjs';
import { getMean } from '../support/statistics.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PATCHES_PATH = path.join(PROJECT_DIRECTORY, 'test/cases/ink-patches.csv');
const TABLE_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/domain/ink/ink-table.json',
);
// Text, rules and shadows are grey, so greys cover more area than other colours.
const GREY_PATCH_WEIGHT = 10;
const ITERATION_COUNT = 200;

const { NODE_COUNT, PROCESS_INKS, WHITE_NODE_INDEX, sumNodeWeights } =
  await importAppModules([
    'src/domain/ink/ink-grid.js',
    'src/domain/ink/process-inks.js',
  ]);

function parsePatch(row) {
  const [red, green, blue, ...inkAmounts] = row.split(',').map(Number);
  return {
    inkAmounts,
    weight: red === green && green === blue ? GREY_PATCH_WEIGHT : 1,
    nodeWeights: sumNodeWeights([red, green, blue, 255]),
  };
}

/**
 * Minimises the weighted squared error of one ink by coordinate descent, with
 * each node between 0 and 255 and the white node fixed at 0.
 */
function fitInk(patches, inkIndex) {
  const nodeAmounts = new Array(NODE_COUNT).fill(0);
  const equations = patches.map(({ inkAmounts, weight, nodeWeights }) => ({
    weight,
    nodeWeights,
    residual: inkAmounts[inkIndex],
  }));
  const equationsByNode = nodeAmounts.map((_, nodeIndex) =>
    equations.filter(({ nodeWeights }) => nodeWeights[nodeIndex] > 0),
  );

  function updateNode(nodeIndex) {
    let slope = 0;
    let curvature = 0;
    for (const { weight, nodeWeights, residual } of equationsByNode[
      nodeIndex
    ]) {
      slope += weight * nodeWeights[nodeIndex] * residual;
      curvature += weight * nodeWeights[nodeIndex] ** 2;
    }
    const optimum = nodeAmounts[nodeIndex] + slope / curvature;
    const step = Math.min(255, Math.max(0, optimum)) - nodeAmounts[nodeIndex];
    nodeAmounts[nodeIndex] += step;
    for (const equation of equationsByNode[nodeIndex]) {
      equation.residual -= step * equation.nodeWeights[nodeIndex];
    }
  }

  const freeNodeIndexes = [...nodeAmounts.keys()].filter(
    nodeIndex => nodeIndex !== WHITE_NODE_INDEX,
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    freeNodeIndexes.forEach(updateNode);
  }
  return {
    nodeAmounts,
    errorsPct: equations.map(
      ({ residual }) => (Math.abs(residual) / 255) * 100,
    ),
  };
}

const [, ...rows] = readFileSync(PATCHES_PATH, 'utf8').trim().split('\n');
const inkPatches = rows.map(parsePatch);
const table = {};
for (const [inkIndex, ink] of PROCESS_INKS.entries()) {
  const { nodeAmounts, errorsPct } = fitInk(inkPatches, inkIndex);
  table[ink] = nodeAmounts.map(Math.round);
  const meanError = getMean(errorsPct).toFixed(2);
  const maxError = Math.max(...errorsPct).toFixed(2);
  console.log(`${ink}: mean residual ${meanError}, largest ${maxError} points`);
}
writeFileSync(
  TABLE_PATH,
  prettier.format(JSON.stringify(table), { parser: 'json' }),
);
