const {
  launchDemo,
  launchExtreme,
  launchFull,
  pressButton,
  typeText,
} = require('./steps');

const BOOKLET = [launchDemo(), pressButton(/^Annual report/)];

// The steps from launch to each job's Calculator.
module.exports = {
  NEW_JOB: [launchDemo(), pressButton('New job')],
  FLYER: [launchDemo(), pressButton(/^Harbour Nights/)],
  TRI_FOLD: [launchDemo(), pressButton(/^Spring menu/)],
  POSTER: [launchDemo(), pressButton(/^Open studio/)],
  KRAFT_CARD: [launchDemo(), pressButton(/^Loyalty cards/)],
  BOOKLET,
  UNPRICED_JOB: [
    ...BOOKLET,
    pressButton(/^Fold:/),
    typeText('Page count', '10'),
    pressButton('Back'),
  ],
  EXTREME_JOB: [launchExtreme(), pressButton(/^Spring menu/)],
  FULL_LIST_JOB: [launchFull(), pressButton(/^Harbour Nights/)],
};
