import { createServices } from '../../src/services/create-services';
import { writeData } from '../../src/storage/write-data';
import { buildJobData, buildPriceList } from '../../test/builders';
import { createLibrariesWithData } from '../../test/stored-data';

it('writes the format version and one key for each table', () => {
  const { mmkv } = createLibrariesWithData(buildJobData());
  expect(mmkv.getAllKeys()).toEqual([
    'formatVersion',
    'sizes',
    'papers',
    'colorModes',
    'finishes',
    'inkTiers',
    'turnaroundTiers',
    'priceList',
    'jobs',
  ]);
});

it('restores the keys already written when a later write fails', () => {
  const libraries = createLibrariesWithData(buildJobData());
  const expectedValues = new Map(libraries.mmkv.values);
  const changes = {
    priceList: buildPriceList({ setupFee: 99 }),
    designs: [],
    jobs: [],
  };
  libraries.mmkv.shouldFailWrite = key => key === 'jobs';

  expect(() =>
    writeData(createServices(libraries).keyValueStore, changes),
  ).toThrow('key "jobs"');
  expect(libraries.mmkv.values).toEqual(expectedValues);
});
