import fc from 'fast-check';
import { createServices } from '../../src/services/create-services';
import { readData } from '../../src/storage/read-data';
import { RECORD_VALIDATORS } from '../../src/storage/record-validators';
import {
  buildCheckedJobData,
  buildColorMode,
  buildJob,
  buildPriceList,
} from '../../test/builders';
import { createLibrariesWithData } from '../../test/stored-data';

function createStoreWithData(data) {
  return createServices(createLibrariesWithData(data)).keyValueStore;
}

it('reads back what was written', () => {
  const data = buildCheckedJobData();
  expect(readData(createStoreWithData(data))).toMatchObject({
    data,
    unreadableTables: [],
  });
});

it('reads back any job name unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), name => {
      const { data } = readData(
        createStoreWithData({ jobs: [buildJob({ name })] }),
      );
      expect(data.jobs[0].name).toBe(name);
    }),
  );
});

it.each(['{"truncated', '', 'null', '{}', '[null]', '[1]'])(
  'loads the jobs table %j empty and keeps its text',
  rawText => {
    const keyValueStore = createStoreWithData();
    keyValueStore.setString('jobs', rawText);

    expect(readData(keyValueStore)).toMatchObject({
      data: { jobs: [] },
      unreadableTables: ['jobs'],
    });
    expect(keyValueStore.getString('recovery.jobs.1')).toBe(rawText);
  },
);

it.each([
  { quantity: 0 },
  { quantity: '100' },
  { status: 'printed' },
  { finishIds: null },
  { currency: 'ZZZ' },
])('loses only the job that has %j', fields => {
  const keyValueStore = createStoreWithData({
    jobs: [buildJob({ id: 'invalid', ...fields }), buildJob()],
  });
  expect(readData(keyValueStore).data.jobs).toEqual([buildJob()]);
});

it('loses only the colour mode whose isBlackOnly is not a boolean', () => {
  const colorModes = [
    buildColorMode({ id: 'invalid', isBlackOnly: 'false' }),
    buildColorMode(),
  ];
  const keyValueStore = createStoreWithData({
    priceList: buildPriceList({ colorModes }),
  });
  expect(readData(keyValueStore).data.priceList.colorModes).toEqual([
    buildColorMode(),
  ]);
});

it('keeps one recovery copy of the same text across launches', () => {
  const keyValueStore = createStoreWithData();
  keyValueStore.setString('jobs', 'damaged');

  readData(keyValueStore);
  readData(keyValueStore);

  expect(keyValueStore.getKeys()).toEqual(['jobs', 'recovery.jobs.1']);
});

it('keeps an earlier recovery copy when the table is damaged again', () => {
  const keyValueStore = createStoreWithData();
  keyValueStore.setString('recovery.jobs.1', 'first damage');
  keyValueStore.setString('jobs', 'second damage');

  readData(keyValueStore);

  expect(
    ['recovery.jobs.1', 'recovery.jobs.2'].map(keyValueStore.getString),
  ).toEqual(['first damage', 'second damage']);
});

it('reports any table of arbitrary JSON records as unreadable', () => {
  const tableNames = fc.constantFrom(...Object.keys(RECORD_VALIDATORS));
  fc.assert(
    fc.property(
      tableNames,
      fc.array(fc.jsonValue(), { minLength: 1 }),
      (tableName, records) => {
        const keyValueStore = createStoreWithData();
        keyValueStore.setString(tableName, JSON.stringify(records));
        expect(readData(keyValueStore).unreadableTables).toEqual([tableName]);
      },
    ),
  );
});
