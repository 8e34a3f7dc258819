export const artworkStrings = {
  sample: 'This is sample artwork.',
  frontMissing:
    'The file of your design is missing, so this is sample artwork.',
  describeMissingBack: sideNoun =>
    `The file of your ${sideNoun} design is missing, so that side is blank.`,
  describeBlankSide: sideNoun => `The ${sideNoun} has no design yet.`,
  wrongShape:
    'Your design is not the shape of this job, so part of it is cut off.',
  blackOnly: 'This job prints in black ink only, so colours show as greys.',
  chooseDesign: 'Choose your design',
  chooseAgain: 'Choose it again',
  showFix: 'See how to fix it',
};
