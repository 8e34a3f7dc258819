import { preventLineBreaks } from '../domain/format/prevent-line-breaks';
import { formatList } from './common';
import { optionStrings } from './options';

const MAX_NAMED_FINISH_COUNT = 5;
const EXAMPLE_NAMES = { 'spot-uv': 'spot UV', foil: 'foil' };

function formatFinishes(finishes) {
  const labels = finishes.map(finish => finish.label);
  const otherCount = labels.length - MAX_NAMED_FINISH_COUNT;
  return formatList(
    otherCount > 0
      ? [...labels.slice(0, MAX_NAMED_FINISH_COUNT), `${otherCount} more`]
      : labels,
  );
}

const formatExamples = kinds =>
  formatList(kinds.map(kind => EXAMPLE_NAMES[kind]));

export const materialStrings = {
  title: 'Material preview',
  toolLabel: 'Material',
  hint: 'Drag to tilt, tap to look closer',
  sampleHint: 'Sample artwork · drag to tilt',
  chooseDesign: 'Choose design',
  showAdvice: 'Show advice about this paper',
  closeUpHint: 'Drag to catch the light',
  loading: 'Loading your design',
  showCloseUp: 'Show close-up',
  showWholeSheet: 'Show whole sheet',
  formatShowSideLabel: sideNoun => `Show ${sideNoun}`,
  describeBlankSide: sideLabel => `${sideLabel}, no design yet`,
  formatExampleCaption: kinds => `Example ${formatExamples(kinds)}`,
  describeSheet: ({ sideText, isCloseUp, sizeText, paper, finishes }) =>
    [
      isCloseUp ? `${sideText}, close-up` : sideText,
      `${sizeText} on ${paper.label}`,
      `${optionStrings.formatWeight(paper)}, ${paper.coating}, ${
        paper.texture
      }`,
      finishes.length > 0 ? formatFinishes(finishes) : 'No finishes',
    ].join('. '),
  paper: 'Paper',
  formatThickness: lengthText => preventLineBreaks(`about ${lengthText} thick`),
  formatShowAllPapersLabel: count => `Show all ${count} papers`,
  formatExampleNote: kinds =>
    `The ${formatExamples(
      kinds,
    )} pattern is an example. Your printer will need a separate file that marks where yours goes.`,
  formatUndrawnNote: finishes =>
    `In the price but not in the picture: ${formatFinishes(finishes)}.`,
  disclaimer:
    'Previews are not colour-managed, and texture and thickness are enlarged so that you can see them. Ask your printer for a proof or a paper sample.',
};

export const ADVICE_MESSAGES = {
  spotUvOnUncoated:
    'Spot UV soaks into uncoated paper and loses its shine. It stands out best on a coated paper with matte laminate.',
  laminateOnTexture:
    'Laminate hides the feel of a textured paper and may not stick evenly. A smooth paper takes it better.',
  laminateOnThinPaper:
    'Paper this light tends to curl under laminate. A heavier one stays flat.',
  heavyInkOnUncoated:
    'Heavy ink dries slowly and looks duller on uncoated paper. A coated paper keeps solid colours rich.',
};
