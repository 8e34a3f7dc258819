import { createSelector, createSlice } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { SAMPLE_SETTINGS_BY_REGION } from '../domain/price-list/sample-settings';
import { resetData, selectPriceList, selectSettings } from './data-slice';

// The editor's `{ priceList, sampleRegion }`, or null while it shows the saved
// list. `sampleRegion` names the sample whose settings Save also applies.
const priceListEditorSlice = createSlice({
  name: 'priceListEditor',
  initialState: null,
  reducers: {
    setPriceListEdit: (edit, { payload }) => payload,
  },
  extraReducers: builder => builder.addCase(resetData, () => null),
});

export const priceListEditorReducer = priceListEditorSlice.reducer;
export const { setPriceListEdit } = priceListEditorSlice.actions;

export const selectPriceListEdit = state => state.priceListEditor;

export const selectWorkingPriceList = state =>
  state.priceListEditor?.priceList ?? selectPriceList(state);

/** Selects the settings that saving the editor's sample changes, if it has one. */
export const selectSampleSettings = state =>
  SAMPLE_SETTINGS_BY_REGION[state.priceListEditor?.sampleRegion];

/** Selects the settings as they will be once the working price list is saved. */
export const selectWorkingSettings = createSelector(
  [selectSettings, selectSampleSettings],
  (settings, sampleSettings) => ({
    ...settings,
    ...sampleSettings,
  }),
);

export const selectHasUnsavedPriceList = createSelector(
  [selectWorkingPriceList, selectPriceList],
  (workingPriceList, priceList) => !isEqual(workingPriceList, priceList),
);
