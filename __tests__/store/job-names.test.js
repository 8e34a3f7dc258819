import { editJob, openJob } from '../../src/store/job-editor-thunks';
import {
  editPriceList,
  savePriceList,
} from '../../src/store/price-list-thunks';
import { selectWorkingJob } from '../../src/store/working-job-selectors';
import { buildJobData, buildPriceList } from '../../test/builders';
import {
  createLibrariesWithData,
  launchStore,
  readStoredTable,
} from '../../test/stored-data';

const [A5, A4] = buildPriceList().sizes;

it.each([
  ['A5 flyer', { sizeId: 'a4' }, 'A4 flyer'],
  ['A5 flyer', { productType: 'poster' }, 'A5 poster'],
  ['A5 flyer (copy)', { sizeId: 'a4' }, 'A4 flyer (copy)'],
  ['A5 flyer (copy) (copy)', { quantity: 5 }, 'A5 flyer (copy) (copy)'],
  ['A5 flyer for Ann', { sizeId: 'a4' }, 'A5 flyer for Ann'],
  ['', { sizeId: 'a4' }, ''],
])(
  'a job named %j and edited with %j is named %j',
  (name, changes, expected) => {
    const store = launchStore(createLibrariesWithData(buildJobData()));
    store.dispatch(openJob('job'));
    store.dispatch(editJob({ name }));

    store.dispatch(editJob(changes));

    expect(selectWorkingJob(store.getState()).name).toBe(expected);
  },
);

it.each([
  ['A5 flyer', 'deleted', 'A4 flyer', [A4]],
  ['A5 flyer', 'renamed', 'Leaflet flyer', [{ ...A5, label: 'Leaflet' }, A4]],
  ['Harbour Nights', 'deleted', 'Harbour Nights', [A4]],
])(
  'a job named %j whose size is %s is named %j',
  (name, _, expected, sizes) => {
    const libraries = createLibrariesWithData(buildJobData({ name }));
    const store = launchStore(libraries);

    store.dispatch(editPriceList({ sizes }));
    store.dispatch(savePriceList());

    expect(readStoredTable(libraries, 'jobs')[0].name).toBe(expected);
  },
);
