import { screen } from '@testing-library/react-native';
import { getTopLayer, pressButton, typeText } from '../../../test/actions';
import { buildCheckedJobData, buildReport } from '../../../test/builders';
import {
  chooseImage,
  getVerdictText,
  renderFitChecker,
} from '../../../test/fit-checker';
import { renderCalculator } from '../../../test/render-app';
import { readStoredTable } from '../../../test/stored-data';

const getStoredStatus = libraries =>
  readStoredTable(libraries, 'jobs')[0].status;

function buildConfirmedJobData(jobOverrides) {
  return {
    ...buildCheckedJobData(jobOverrides),
    reports: [buildReport({ safe: 'pass' })],
  };
}

it('offers no status action for a job without a design', async () => {
  await renderCalculator();

  expect(screen.queryByTestId('job-status-button')).toBeNull();
});

it('shows the thumbnail of an attached design on the Calculator', async () => {
  const libraries = await renderFitChecker();
  await chooseImage(libraries, { widthPx: 60, heightPx: 85 });
  await pressButton('Attach to job');

  await pressButton('Back');

  expect(
    screen
      .getAllByTestId('design-thumbnail', { includeHiddenElements: true })
      .at(-1).props.source.uri,
  ).toBe(
    `file:///documents/${
      readStoredTable(libraries, 'designs')[0].thumbnailUri
    }`,
  );
});

it('keeps the candidate on screen when attaching cannot be saved', async () => {
  const libraries = await renderFitChecker();
  await chooseImage(libraries, { widthPx: 60, heightPx: 85 });
  libraries.mmkv.shouldFailWrite = () => true;

  await pressButton('Attach to job');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('Not attached yet')).toBeOnTheScreen();
});

describe('"Mark ready"', () => {
  it('does not ask when every check passes', async () => {
    const libraries = await renderCalculator(buildConfirmedJobData());

    await pressButton('Mark ready');

    expect(getStoredStatus(libraries)).toBe('ready');
  });

  it('lists a warning and waits for an answer', async () => {
    const libraries = await renderCalculator(buildCheckedJobData());

    await pressButton('Mark ready');

    expect(getTopLayer().getByText(/^Safe margin: Verify/)).toBeOnTheScreen();
    expect(getStoredStatus(libraries)).toBe('checked');
  });

  it.each([
    ['Mark ready', 'ready'],
    ['Cancel', 'checked'],
  ])('after the answer %s leaves the job %s', async (answer, status) => {
    const libraries = await renderFitChecker(buildCheckedJobData());
    await pressButton('Mark ready');

    await pressButton(answer);

    expect(getStoredStatus(libraries)).toBe(status);
  });

  it('lists a missing back', async () => {
    await renderCalculator(buildConfirmedJobData({ colorModeId: 'two-sides' }));

    await pressButton('Mark ready');

    expect(screen.getByText('Back · No design attached')).toBeOnTheScreen();
  });

  it('refuses when the stored file is missing', async () => {
    const libraries = await renderCalculator(buildConfirmedJobData());
    await libraries.fileSystem.unlink('/documents/designs/design');

    await pressButton('Mark ready');

    expect(screen.getByText(/^The design file is no longer/)).toBeOnTheScreen();
    expect(getStoredStatus(libraries)).toBe('checked');
  });

  it('waits for an invalid quantity to be corrected', async () => {
    const libraries = await renderCalculator(buildConfirmedJobData());
    await typeText('Exact quantity', 'abc');

    await pressButton('Mark ready');

    expect(getStoredStatus(libraries)).toBe('checked');
  });
});

describe('"Re-check"', () => {
  it('returns an edited job to checked in one tap', async () => {
    await renderCalculator(buildCheckedJobData({ status: 'ready' }));
    await typeText('Exact quantity', '500');

    await pressButton('Re-check');

    expect(screen.getByTestId('job-status')).toHaveTextContent('Checked');
  });

  it('names a failure and leads to the Fit Checker', async () => {
    await renderCalculator(buildCheckedJobData({ orientation: 'landscape' }));

    await pressButton('Re-check');

    expect(
      screen.getByText(/^Orientation: The image is portrait/),
    ).toBeOnTheScreen();
    await pressButton('Go to design');
    expect(getVerdictText('orientation')).toBe('Fail');
  });

  it('says when the stored file is missing', async () => {
    const libraries = await renderCalculator(
      buildCheckedJobData({ status: 'draft' }),
    );
    await libraries.fileSystem.unlink('/documents/designs/design');

    await pressButton('Re-check');

    expect(screen.getByText(/^The design file is no longer/)).toBeOnTheScreen();
  });
});
