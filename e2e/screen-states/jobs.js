const { launchDemo, launchExtreme, pressButton } = require('./steps');

// The steps from launch to each job's Calculator.
module.exports = {
  NEW_JOB: [launchDemo(), pressButton('New job')],
  FLYER: [launchDemo(), pressButton(/^Harbour Nights/)],
  TRI_FOLD: [launchDemo(), pressButton(/^Spring menu/)],
  POSTER: [launchDemo(), pressButton(/^Open studio/)],
  KRAFT_CARD: [launchDemo(), pressButton(/^Loyalty cards/)],
  BOOKLET: [launchDemo(), pressButton(/^Annual report/)],
  EXTREME_JOB: [launchExtreme(), pressButton(/^Spring menu/)],
};
