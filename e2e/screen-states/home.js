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
];
