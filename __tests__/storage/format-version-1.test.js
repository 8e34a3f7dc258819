import { calculatePrice } from '../../src/domain/pricing/calculate-price';
import { RECORD_VALIDATORS } from '../../src/storage/record-validators';
import { convertDataToTables } from '../../src/storage/tables';
import { checkJob } from '../../src/store/fit-thunks';
import { editJob, openNewJob } from '../../src/store/job-editor-thunks';
import { storeUnsavedEdits } from '../../src/store/lifecycle-thunks';
import {
  editPriceList,
  loadSamplePrices,
  savePriceList,
} from '../../src/store/price-list-thunks';
import optionalFieldTables from '../../test/cases/stored-data-v1-optional-fields.json';
import storedValues from '../../test/cases/stored-data-v1.json';
import { createFakeLibraries } from '../../test/fakes/libraries';
import { importImage, skipResizing } from '../../test/faults/import-image';
import {
  createFixtureLibraries,
  readStorage,
  startFixtureSession,
  startSession,
} from '../../test/faults/storage-snapshots';

// The fixture is what version 1.0 left on users' phones, so it is never edited.
const { formatVersion, ...storedTables } = storedValues;

function listFieldsByTable(tables) {
  return Object.keys(RECORD_VALIDATORS).map(tableName => [
    tableName,
    Object.keys(tables[tableName][0]).sort(),
  ]);
}

describe(`stored data of format version ${formatVersion}`, () => {
  it('opens with every value', async () => {
    const { store } = await startFixtureSession();

    expect(convertDataToTables(store.getState().data)).toMatchObject(
      storedTables,
    );
  });

  it('keeps the files of its four designs', async () => {
    const { libraries } = await startFixtureSession();

    expect(readStorage(libraries).filePaths).toHaveLength(12);
  });

  it('gives the totals that were saved', async () => {
    const { store } = await startFixtureSession();
    const { jobs, priceList } = store.getState().data;

    expect(
      jobs.map(job => calculatePrice(job, priceList).total.toFixed(2)),
    ).toEqual(['130.00', '456.00', '62.80']);
  });

  it('opens its colour modes as full colour', async () => {
    const { store } = await startFixtureSession();
    const { colorModes } = store.getState().data.priceList;

    expect(colorModes.map(mode => mode.isBlackOnly)).toEqual([false, false]);
  });

  it('opens the colour modes of its unsaved price list as full colour', async () => {
    const { store } = await startFixtureSession();
    const { colorModes } = store.getState().data.unsavedPriceList.priceList;

    expect(colorModes.map(mode => mode.isBlackOnly)).toEqual([false, false]);
  });

  it('opens with its optional fields', async () => {
    const libraries = createFixtureLibraries();
    for (const [tableName, records] of Object.entries(optionalFieldTables)) {
      libraries.mmkv.set(tableName, JSON.stringify(records));
    }

    const { store } = await startSession(libraries);

    expect(convertDataToTables(store.getState().data)).toMatchObject(
      optionalFieldTables,
    );
  });
});

it('the fixtures have every table and field that the app writes', async () => {
  const session = await startSession(skipResizing(createFakeLibraries()));
  await session.runAction(loadSamplePrices('metric'));
  await session.runAction(savePriceList());
  await session.runAction(openNewJob());
  await importImage(session, 'front');
  await session.runAction(checkJob());
  await session.runAction(editJob({ quantity: 250 }));
  await session.runAction(editPriceList({ setupFee: 5 }));
  await session.runAction(storeUnsavedEdits());

  expect(
    listFieldsByTable({ ...storedTables, ...optionalFieldTables }),
  ).toEqual(listFieldsByTable(readStorage(session.libraries).tables));
});
