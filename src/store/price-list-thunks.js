import isEqual from 'fast-deep-equal';
import { addJobChanges } from '../domain/jobs/reconcile-data';
import { createSamplePriceList } from '../domain/price-list/sample-price-list';
import { PRESET_LABELS } from '../strings/presets';
import { commitChanges } from './commit-data';
import { selectData, selectUnsavedPriceList } from './data-slice';
import { createId, createTimestamp } from './identifiers';
import { updateDefaultName } from './job-names';
import {
  selectPriceListEdit,
  selectWorkingPriceList,
  selectWorkingSettings,
  setPriceListEdit,
} from './price-list-editor-slice';

/** Prepares the editor with the stored unsaved edits, if any. */
export const openPriceList = () => (dispatch, getState) => {
  dispatch(setPriceListEdit(selectUnsavedPriceList(getState())));
};

/** Tests that `changes` only set the currency, or reorder or delete options. */
function keepsPrices(priceList, changes) {
  return Object.entries(changes).every(
    ([name, value]) =>
      name === 'currency' ||
      (Array.isArray(value) &&
        value.every(option => priceList[name].includes(option))),
  );
}

/** Applies `changes` to the working price list, and clears `isSample` unless they keep its prices. */
export const editPriceList = changes => (dispatch, getState) => {
  const priceList = selectWorkingPriceList(getState());
  const editedPriceList = { ...priceList, ...changes };
  if (!isEqual(editedPriceList, priceList)) {
    dispatch(
      setPriceListEdit({
        priceList: {
          ...editedPriceList,
          isSample: priceList.isSample && keepsPrices(priceList, changes),
        },
        sampleRegion: selectPriceListEdit(getState())?.sampleRegion ?? null,
      }),
    );
  }
};

/** Fills the editor with the sample of `sampleRegion`, 'metric' or 'us'. */
export const loadSamplePrices = sampleRegion => (dispatch, getState) => {
  const workingPriceList = selectWorkingPriceList(getState());
  const sample = createSamplePriceList({
    region: sampleRegion,
    labels: PRESET_LABELS,
    createId,
    preferredCurrency: workingPriceList.currency,
  });
  const priceList = { ...workingPriceList, ...sample };
  dispatch(setPriceListEdit({ priceList, sampleRegion }));
};

/** Returns the table `tableName` of `changes`, with default names that match its sizes. */
function updateDefaultNames(tableName, data, changes) {
  if (changes.priceList.sizes === data.priceList.sizes) {
    return changes[tableName];
  }
  return changes[tableName].map((job, index) =>
    updateDefaultName(
      { job: data[tableName][index], priceList: data.priceList },
      { job, priceList: changes.priceList },
    ),
  );
}

/** Stores the working price list and repairs the jobs. Returns whether it was stored. */
export const savePriceList = () => (dispatch, getState) => {
  const workingPriceList = selectWorkingPriceList(getState());
  const data = selectData(getState());
  const changes = addJobChanges(data, {
    settings: selectWorkingSettings(getState()),
    priceList: {
      ...workingPriceList,
      id: workingPriceList.id ?? createId(),
      updatedAt: createTimestamp(),
    },
  });
  const isStored = dispatch(
    commitChanges({
      ...changes,
      jobs: updateDefaultNames('jobs', data, changes),
      unsavedJobs: updateDefaultNames('unsavedJobs', data, changes),
      unsavedPriceList: null,
    }),
  );
  if (isStored) {
    dispatch(setPriceListEdit(null));
  }
  return isStored;
};

export const discardPriceListEdits = () => dispatch => {
  dispatch(setPriceListEdit(null));
  dispatch(commitChanges({ unsavedPriceList: null }));
};
