import isEqual from 'fast-deep-equal';
import { addJobChanges } from '../domain/jobs/reconcile-data';
import { createSamplePriceList } from '../domain/price-list/sample-price-list';
import { PRESET_LABELS } from '../strings/presets';
import { commitChanges } from './commit-data';
import { selectData, selectUnsavedPriceList } from './data-slice';
import { createId, createTimestamp } from './identifiers';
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

/** Applies `changes` to the working price list. Any change but `currency` clears `isSample`. */
export const editPriceList = changes => (dispatch, getState) => {
  const priceList = selectWorkingPriceList(getState());
  const editedPriceList = { ...priceList, ...changes };
  if (!isEqual(editedPriceList, priceList)) {
    dispatch(
      setPriceListEdit({
        priceList: {
          ...editedPriceList,
          isSample: priceList.isSample && 'currency' in changes,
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

/** Stores the working price list and repairs the jobs. Returns whether it was stored. */
export const savePriceList = () => (dispatch, getState) => {
  const workingPriceList = selectWorkingPriceList(getState());
  const changes = addJobChanges(selectData(getState()), {
    settings: selectWorkingSettings(getState()),
    priceList: {
      ...workingPriceList,
      id: workingPriceList.id ?? createId(),
      updatedAt: createTimestamp(),
    },
  });
  const isStored = dispatch(
    commitChanges({ ...changes, unsavedPriceList: null }),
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
