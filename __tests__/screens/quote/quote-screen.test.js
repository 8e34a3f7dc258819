import { Dimensions } from 'react-native';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  toggleSwitch,
  typeText,
} from '../../../test/actions';
import {
  buildCheckedJobData,
  buildJob,
  buildJobData,
} from '../../../test/builders';
import { renderApp, renderCalculator } from '../../../test/render-app';
import { readStoredTable } from '../../../test/stored-data';

const OUTPUT_PATH = '/caches/exports/Quote-Harbour-Nights.png';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const getShareButton = () => screen.getByTestId('share-quote-button');
const getPreviewUri = () =>
  screen.getByTestId('quote-image', INCLUDE_HIDDEN).props.source.uri;

/** Returns the lines that a screen reader gets from the preview. */
function getQuoteLines() {
  return screen
    .getAllByTestId('quote-part')
    .flatMap(part => part.props['aria-label'].split('\n'));
}

async function openQuoteFromHome() {
  await pressButton('More actions for Harbour Nights');
  await pressButton('Share quote');
  // The page is drawn one frame after its design has loaded.
  await advanceTime();
}

async function renderQuote(data = buildJobData()) {
  const libraries = await renderApp(data);
  await openQuoteFromHome();
  return libraries;
}

describe('opening', () => {
  test('the Calculator quotes its unsaved edits', async () => {
    await renderCalculator();
    await typeText('Exact quantity', '2000');

    await pressButton('Quote');

    expect(getQuoteLines()).toContain('Total: €250.00');
  });

  test('Home quotes the saved job and not its stored edits', async () => {
    await renderQuote({
      ...buildJobData(),
      unsavedJobs: [buildJob({ quantity: 2000 })],
    });

    expect(getQuoteLines()).toContain('Total: €130.00');
  });

  test('a job saved at other prices is quoted at the live total, with a notice', async () => {
    await renderQuote(buildJobData({ totalCached: 99 }));

    expect(getQuoteLines()).toContain('Total: €130.00');
    expect(screen.getByText(/saved at €99.00/)).toBeOnTheScreen();
  });

  test('a job that lost an option shows a notice', async () => {
    await renderQuote(buildJobData({ hasRemovedOption: true }));

    expect(screen.getByText(/Read the quote through/)).toBeOnTheScreen();
  });

  test('an invalid page count shows its message in place of a quote', async () => {
    await renderCalculator({
      ...buildJobData(),
      unsavedJobs: [buildJob({ foldStyle: 'saddle-stitch', pageCount: 10 })],
    });

    await pressButton('Quote');

    expect(screen.getByText('No price to quote yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('share-quote-button')).toBeNull();
  });
});

describe('preview', () => {
  test.each([
    ['Show cost breakdown', 'Setup: €10.00'],
    ['Show other quantities', '500 copies · €0.140 each: €70.00'],
  ])('"%s" adds its section', async (switchName, expectedLine) => {
    await renderQuote();
    const initialUri = getPreviewUri();

    await toggleSwitch(switchName);
    await advanceTime();

    expect(getQuoteLines()).toContain(expectedLine);
    expect(getPreviewUri()).not.toBe(initialUri);
  });

  test('the cost breakdown is off again for the next quote', async () => {
    await renderQuote();
    await toggleSwitch('Show cost breakdown');
    await pressButton('Back');

    await openQuoteFromHome();

    expect(getQuoteLines()).not.toContain('Cost breakdown');
  });

  test('a design whose file is missing is left out', async () => {
    const { fileSystem } = await renderQuote(buildCheckedJobData());
    const uriWithDesign = getPreviewUri();
    await pressButton('Back');
    await fileSystem.unlink('/documents/designs');

    await openQuoteFromHome();

    expect(getPreviewUri()).not.toBe(uriWithDesign);
  });

  test('a failed render can be tried again', async () => {
    await renderApp(buildJobData());
    jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
    await openQuoteFromHome();
    expect(screen.getByText('Could not prepare the quote')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getQuoteLines()).toContain('Total: €130.00');
  });

  test.each([
    [1, 0],
    [2, 1],
  ])(
    'at font scale %d there are %d text copies of the quote',
    async (fontScale, expectedCount) => {
      await renderQuote();

      await act(() =>
        Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }),
      );

      expect(
        screen.queryAllByText(/Total: €130.00/, INCLUDE_HIDDEN),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('sharing', () => {
  test('the shared file has the bytes of the preview', async () => {
    const { fileSystem } = await renderQuote(buildCheckedJobData());
    await toggleSwitch('Show other quantities');

    await pressButton('Share quote');

    const base64 = Buffer.from(fileSystem.entries.get(OUTPUT_PATH)).toString(
      'base64',
    );
    expect(getPreviewUri()).toBe(`data:image/png;base64,${base64}`);
  });

  test('the saved total does not change', async () => {
    const libraries = await renderQuote(buildJobData({ totalCached: 99 }));

    await pressButton('Share quote');

    expect(readStoredTable(libraries, 'jobs')[0].totalCached).toBe(99);
  });

  test('a double tap opens one share sheet', async () => {
    const { share } = await renderQuote();

    await fireEvent.press(getShareButton());
    await fireEvent.press(getShareButton());
    await advanceTime();

    expect(share.open).toHaveBeenCalledTimes(1);
  });

  test('the button is busy while the share sheet is open', async () => {
    const { share } = await renderQuote();
    share.open.mockReturnValue(new Promise(() => {}));

    await pressButton('Share quote');

    expect(getShareButton()).toBeBusy();
  });

  test('dismissing the share sheet shows no message', async () => {
    const { share } = await renderQuote();
    share.open.mockResolvedValue({ success: false, dismissedAction: true });

    await pressButton('Share quote');

    expect(screen.queryByTestId('snackbar')).toBeNull();
    expect(getShareButton()).not.toBeBusy();
  });

  test('a failure shows a message and enables the button again', async () => {
    const { share } = await renderQuote();
    share.open.mockRejectedValue(new Error('activityError'));

    await pressButton('Share quote');

    expect(screen.getByText(/^Could not share the image/)).toBeOnTheScreen();
    expect(getShareButton()).not.toBeBusy();
  });
});

test('tax entered from the quote appears on it', async () => {
  await renderQuote();
  await pressButton(/^Business details and tax/);
  await typeText('Tax rate', '20');

  await pressButton('Save');

  expect(getQuoteLines()).toContain('Total: €156.00');
});
