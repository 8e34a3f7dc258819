import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressRadio, typeText } from '../../test/actions';
import {
  buildCheckedJobData,
  buildJob,
  buildJobData,
  buildPriceList,
} from '../../test/builders';
import { renderApp } from '../../test/render-app';
import { listStoredFiles, readStoredTable } from '../../test/stored-data';

function renderTwoJobs() {
  const data = buildCheckedJobData();
  const newerJob = buildJob({
    id: 'menu',
    name: 'Café menu',
    sizeId: 'a4',
    createdAt: '2027-01-05T09:00:00.000Z',
  });
  return renderApp({ ...data, jobs: [newerJob, ...data.jobs] });
}

function getListedNames() {
  const buttons = screen.queryAllByRole('button', { name: /^More actions/ });
  return buttons.map(button =>
    button.props.accessibilityLabel.replace('More actions for ', ''),
  );
}

async function runJobAction(actionLabel, confirmationLabel) {
  await pressButton('More actions for Harbour Nights');
  await pressButton(actionLabel);
  await pressButton(confirmationLabel);
}

describe('the job list', () => {
  it('offers a new job once a price list exists', async () => {
    await renderApp({ priceList: buildPriceList() });
    expect(screen.getByRole('button', { name: 'New job' })).toBeOnTheScreen();
  });

  it('shows the name, total, product type, quantity and status of a job', async () => {
    await renderApp(buildCheckedJobData());
    expect(screen.getByTestId('job-row')).toHaveTextContent(
      /Harbour Nights€130\.00Flyer · A5 · 1,000 copies.*Checked/,
    );
  });

  it('lists the newest job first', async () => {
    await renderTwoJobs();
    expect(getListedNames()).toEqual(['Café menu', 'Harbour Nights']);
  });

  it('keeps the saved total and marks the row when prices have changed', async () => {
    await renderApp(buildJobData({ totalCached: 99 }));
    expect(screen.getByTestId('job-row')).toHaveTextContent(
      /€99\.00.*Prices changed/,
    );
  });

  it('keeps the currency that a job was saved in', async () => {
    await renderApp(buildJobData({ currency: 'GBP' }));
    expect(screen.getByTestId('job-row')).toHaveTextContent(
      /£130\.00.*Prices changed/,
    );
  });
});

describe('filtering', () => {
  it('finds a job by its name', async () => {
    await renderTwoJobs();
    await typeText('Search jobs', 'cafe');
    expect(getListedNames()).toEqual(['Café menu']);
  });

  it('finds a job by its size', async () => {
    await renderTwoJobs();
    await typeText('Search jobs', 'a4');
    expect(getListedNames()).toEqual(['Café menu']);
  });

  it('ends when it would hide a job that was just added', async () => {
    await renderTwoJobs();
    await pressRadio('Checked');
    await pressButton('New job');
    await pressButton('Save');
    expect(getListedNames()).toContain('A5 flyer');
  });

  it('continues when it lists a job that was just added', async () => {
    await renderTwoJobs();
    await typeText('Search jobs', 'harbour');
    await runJobAction('Duplicate', 'Duplicate job');
    expect(getListedNames()).not.toContain('Café menu');
  });

  it('ignores a late layout event from a row that the search removed', async () => {
    await renderTwoJobs();
    let cell = screen.getByText('Harbour Nights');
    while (cell.props.index === undefined) {
      cell = cell.parent;
    }
    const { onLayout } = cell.props;
    await typeText('Search jobs', 'cafe');

    const event = { nativeEvent: { layout: { width: 390, height: 90 } } };
    expect(() => onLayout(event)).not.toThrow();
  });

  it('shows the jobs of one status', async () => {
    await renderTwoJobs();
    await pressRadio('Checked');
    expect(getListedNames()).toEqual(['Harbour Nights']);
  });

  it('returns to every job from the no-results state', async () => {
    await renderTwoJobs();
    await typeText('Search jobs', 'banner');
    await pressButton('Show all jobs');
    expect(getListedNames()).toHaveLength(2);
  });
});

describe('job actions', () => {
  it('open on a long press', async () => {
    await renderApp(buildJobData());
    await userEvent.longPress(screen.getByTestId('job-row'));
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  it('duplicate a job as a draft with the same design', async () => {
    const libraries = await renderApp(buildCheckedJobData());
    await runJobAction('Duplicate', 'Duplicate job');
    expect(readStoredTable(libraries, 'jobs')[1]).toMatchObject({
      name: 'Harbour Nights (copy)',
      status: 'draft',
      designId: 'design',
    });
  });

  it('delete a job with its design, report and files', async () => {
    const libraries = await renderApp(buildCheckedJobData());
    await runJobAction('Delete', 'Delete job');
    expect(
      ['jobs', 'designs', 'reports'].flatMap(name =>
        readStoredTable(libraries, name),
      ),
    ).toEqual([]);
    expect(listStoredFiles(libraries)).toEqual([]);
  });

  it('keep the files of a deleted job that its duplicate uses', async () => {
    const libraries = await renderApp(buildCheckedJobData());
    await runJobAction('Duplicate', 'Duplicate job');
    await runJobAction('Delete', 'Delete job');
    expect(listStoredFiles(libraries)).toHaveLength(3);
  });

  it('keep the job when deleting is cancelled', async () => {
    const libraries = await renderApp(buildJobData());
    await runJobAction('Delete', 'Cancel');
    expect(readStoredTable(libraries, 'jobs')).toHaveLength(1);
  });
});
