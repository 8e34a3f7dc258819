import { createAction } from '@reduxjs/toolkit';
import { isPriceListComplete } from '../domain/price-list/price-list';
import { EMPTY_DATA } from '../storage/tables';

export const mergeData = createAction('data/mergeData');
export const resetData = createAction('data/resetData');

// The stored data, as last written. This is a plain reducer because createSlice
// would have Immer freeze every record of a table each time one is replaced.
export function dataReducer(state = EMPTY_DATA, action) {
  if (mergeData.match(action)) {
    return { ...state, ...action.payload };
  }
  return resetData.match(action) ? EMPTY_DATA : state;
}

export const selectData = state => state.data;
export const selectPriceList = state => state.data.priceList;
export const selectCurrency = state => state.data.priceList.currency;
export const selectSettings = state => state.data.settings;
export const selectUnits = state => state.data.settings.units;
export const selectDesigns = state => state.data.designs;
export const selectReports = state => state.data.reports;
export const selectJobs = state => state.data.jobs;
export const selectUnsavedJobs = state => state.data.unsavedJobs;
export const selectUnsavedPriceList = state => state.data.unsavedPriceList;
export const selectHasPriceList = state =>
  isPriceListComplete(state.data.priceList);
