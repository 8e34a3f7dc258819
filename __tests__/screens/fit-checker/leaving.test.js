import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { chooseImage, renderFitChecker } from '../../../test/fit-checker';
import { renderCalculator } from '../../../test/render-app';

const A5_IMAGE = { widthPx: 1819, heightPx: 2551 };

describe('with a design that is not attached', () => {
  beforeEach(async () => {
    await chooseImage(await renderFitChecker(), A5_IMAGE);
    await pressButton('Back');
  });

  it('attaches the design on the way out', async () => {
    await pressButton('Attach to job');

    expect(screen.getByTestId('job-status')).toHaveTextContent('Checked');
  });

  it('stays with the design on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByText('Not attached yet')).toBeOnTheScreen();
  });
});

it.each([
  ['Material preview', /^Material:/, 'Choose your design'],
  ['Fold & binding', /^Fold:/, 'Choose your design'],
  ['Ink coverage', /^Ink:/, 'Choose design'],
])(
  'returns to %s with the attached design',
  async (title, toolName, linkName) => {
    const libraries = await renderCalculator();
    await pressButton(toolName);
    await pressButton(linkName);
    await chooseImage(libraries, A5_IMAGE);
    await pressButton('Attach to job');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: linkName })).toBeNull();
  },
);
