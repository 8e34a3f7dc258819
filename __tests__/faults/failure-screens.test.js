import { DeviceEventEmitter } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, typeText } from '../../test/actions';
import { buildJobData } from '../../test/builders';
import {
  createFixtureLibraries,
  TABLE_NAMES,
} from '../../test/faults/storage-snapshots';
import {
  emitAppState,
  launchApp,
  openJobRow,
  renderApp,
  renderCalculator,
  renderPriceList,
} from '../../test/render-app';

describe('"Could not save"', () => {
  function failEveryWrite({ mmkv }) {
    mmkv.shouldFailWrite = () => true;
  }

  it('shows above an open keyboard', async () => {
    failEveryWrite(await renderCalculator());
    const layer = screen.getByTestId('snackbar-layer');
    await fireEvent(layer, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: 844 } },
    });
    await act(() =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 508, height: 336 },
      }),
    );

    await pressButton('Save');

    expect(layer).toHaveTextContent('Could not save');
    expect(layer).toHaveStyle({ paddingBottom: 336 });
  });

  it("shows inside an open sheet's modal", async () => {
    failEveryWrite(await renderPriceList(buildJobData()));
    await typeText('Setup fee per job', '20');
    await pressButton(/^Silk 170/);

    await emitAppState('background');

    expect(
      within(screen.getByLabelText('Edit paper')).getByText('Could not save'),
    ).toBeOnTheScreen();
  });

  it.each(['Duplicate', 'Delete'])(
    'outlasts the sheet that %s closes',
    async name => {
      failEveryWrite(await renderApp(buildJobData()));
      await pressButton('More actions for Harbour Nights');
      await pressButton(name);

      await pressButton(`${name} job`);

      expect(screen.getByText('Could not save')).toBeOnTheScreen();
    },
  );
});

describe('with one unreadable table', () => {
  function launchWithCorruptTable(tableName) {
    const libraries = createFixtureLibraries();
    libraries.mmkv.set(tableName, '[{"id":');
    return launchApp(libraries);
  }

  it.each(TABLE_NAMES)('%s, Home opens and says so', async tableName => {
    await launchWithCorruptTable(tableName);

    expect(screen.getByText('Some data could not be read')).toBeOnTheScreen();
  });

  it.each([
    ['designs', 'Choose design'],
    ['reports', 'Re-check'],
    ['settings', 'Re-check'],
  ])(
    '%s, the Fit checker of a ready job offers "%s"',
    async (tableName, label) => {
      await launchWithCorruptTable(tableName);
      await openJobRow('Café menu');

      await pressButton(/^Fit check/);

      expect(screen.getByTestId('fit-action-button')).toHaveAccessibleName(
        label,
      );
    },
  );
});
