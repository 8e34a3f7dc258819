import { pressButton, typeText } from '../actions';
import { chooseImage } from '../fit-checker';
import { emitAppState, restartApp } from '../render-app';
import { A5_IMAGE } from './import-image';

const JOB_ROW = /^Harbour Nights/;
const JOB_ACTIONS = 'More actions for Harbour Nights';

const createTyping = (label, text) => () => typeText(label, text);

export async function restartFromBackground(libraries) {
  await emitAppState('background');
  await restartApp(libraries);
}

function restartWithCorruptTable(libraries) {
  libraries.mmkv.set('reports', '{}');
  return restartApp(libraries);
}

function keepPickerOpen({ launchImageLibrary }) {
  launchImageLibrary.mockReturnValue(new Promise(() => {}));
}

const EDITED_JOB = [JOB_ROW, createTyping('Exact quantity', '2000')];
const FIT_CHECKER = [JOB_ROW, /^Fit check/];
const CANDIDATE = [
  ...FIT_CHECKER,
  libraries => chooseImage(libraries, A5_IMAGE, 'Replace design'),
];
const PAPER_SHEET = ['Price list', /^Silk 170/];
const EDITED_SETTINGS = ['Settings', createTyping('Bleed', '5')];

/**
 * The way to each action from Home with one checked job. A step is the name of a
 * button or a function of the libraries, and the last step is the action's button.
 */
export const STEPS_BY_ACTION = {
  'New job': ['New job'],
  'a job row': [JOB_ROW],
  'More actions': [JOB_ACTIONS],
  'Share quote on Home': [JOB_ACTIONS, 'Share quote'],
  'Share quote on the quote': [JOB_ACTIONS, 'Share quote', 'Share quote'],
  'Duplicate on Home': [JOB_ACTIONS, 'Duplicate'],
  'Duplicate job': [JOB_ACTIONS, 'Duplicate', 'Duplicate job'],
  'Delete on Home': [JOB_ACTIONS, 'Delete'],
  'Delete job': [JOB_ACTIONS, 'Delete', 'Delete job'],
  'Continue editing': [
    ...EDITED_JOB,
    restartFromBackground,
    'Continue editing',
  ],
  'Discard on Home': [...EDITED_JOB, restartFromBackground, 'Discard'],
  'Discard unreadable data': [
    restartWithCorruptTable,
    'Discard unreadable data',
  ],
  'Save on a new job': ['New job', 'Save'],
  'Back with unsaved edits': [...EDITED_JOB, 'Back'],
  'Save in the prompt': [...EDITED_JOB, 'Back', 'Save'],
  'Discard in the prompt': [...EDITED_JOB, 'Back', 'Discard'],
  'Keep editing': [...EDITED_JOB, 'Back', 'Keep editing'],
  'Back on a tool screen': [...FIT_CHECKER, 'Back'],
  'Replace design': [...FIT_CHECKER, keepPickerOpen, 'Replace design'],
  'Remove design': [...CANDIDATE, 'Remove design'],
  'Attach to job': [...CANDIDATE, 'Attach to job'],
  'Re-check': [...EDITED_JOB, /^Fit check/, 'Re-check'],
  'Mark ready': [...FIT_CHECKER, 'Mark ready'],
  'Mark ready with warnings': [...FIT_CHECKER, 'Mark ready', 'Mark ready'],
  'Done on a tool screen': [...EDITED_JOB, /^Turnaround/, 'Done'],
  'Save report image': [...FIT_CHECKER, 'Save report image'],
  'Duplicate on an option': [...PAPER_SHEET, 'Duplicate'],
  'Delete on an option': [...PAPER_SHEET, 'Delete'],
  'Delete paper': [...PAPER_SHEET, 'Delete', 'Delete paper'],
  'Done on an option': [...PAPER_SHEET, 'Done'],
  'Save on the price list': [...PAPER_SHEET, 'Duplicate', 'Save'],
  'Save on Settings': [...EDITED_SETTINGS, 'Save'],
  'Save in the prompt before a second prompt': [
    ...EDITED_SETTINGS,
    'Back',
    'Save',
  ],
  'Save anyway': [...EDITED_SETTINGS, 'Save', 'Save anyway'],
  'Save on Business details': ['Settings', /^Business details/, 'Save'],
  'Delete all data': ['Settings', /^Delete all data/],
  'Delete everything': ['Settings', /^Delete all data/, 'Delete everything'],
};

export async function runSteps(libraries, steps) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(libraries) : pressButton(step));
  }
}
