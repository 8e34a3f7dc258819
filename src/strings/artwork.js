export const artworkStrings = {
  sample: 'This is sample artwork.',
  frontMissing:
    'The file of your design is missing, so this is sample artwork.',
  backMissing:
    'The file of your back design is missing, so that side is blank.',
  chooseDesign: 'Choose your design',
  chooseAgain: 'Choose it again',
};
