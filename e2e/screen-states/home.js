const {
  launchDemo,
  launchEmpty,
  launchExtreme,
  pressButton,
  saveSamplePrices,
  showText,
  typeText,
} = require('./steps');

const failStorageReads = () => page =>
  page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      throw new Error(`Failed to get value for key "${key}"`);
    };
  });

/** Relaunches with the preview's getFileUrl failing, so a thumbnail throws in render. */
const crashOnRelaunch = () => async page => {
  await page.addInitScript(() => {
    const error = new Error('Failed to create a file URL');
    URL.createObjectURL = () => {
      throw error;
    };
    // React logs the error that a boundary catches, which would fail the test.
    const logError = console.error;
    console.error = (...values) => {
      if (!values.includes(error)) {
        logError(...values);
      }
    };
  });
  await page.reload();
};

const JOB_ACTIONS = pressButton(/^More actions for Harbour Nights/);

module.exports = [
  { name: 'home-first-run', steps: [launchEmpty()] },
  {
    name: 'home-no-jobs',
    steps: [launchEmpty(), saveSamplePrices(), showText('New job')],
  },
  { name: 'home', isFullLength: true, steps: [launchDemo()] },
  { name: 'home-extreme', steps: [launchExtreme()] },
  {
    name: 'home-no-matches',
    steps: [
      launchDemo(),
      showText('Harbour Nights'),
      typeText('Search jobs', 'wedding'),
    ],
  },
  { name: 'home-job-actions', steps: [launchDemo(), JOB_ACTIONS] },
  { name: 'home-job-actions-extreme', steps: [launchExtreme(), JOB_ACTIONS] },
  {
    name: 'home-delete-job-extreme',
    steps: [launchExtreme(), JOB_ACTIONS, pressButton('Delete')],
  },
  {
    name: 'home-unsaved-edits',
    steps: [
      launchDemo(({ jobs }) => ({
        unsavedJobs: [{ ...jobs[0], quantity: 300 }],
      })),
    ],
  },
  {
    name: 'home-unreadable-data',
    steps: [launchDemo(() => ({ papers: 'corrupt' }))],
  },
  {
    name: 'failure-newer-format',
    steps: [launchDemo(() => ({ formatVersion: 99 }))],
  },
  { name: 'failure-storage', steps: [failStorageReads(), launchEmpty()] },
  {
    name: 'failure-crash',
    steps: [launchDemo(), crashOnRelaunch(), showText('Something went wrong')],
  },
];
