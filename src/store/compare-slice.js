import { createSelector, createSlice } from '@reduxjs/toolkit';
import { findQuantitySaving } from '../domain/pricing/quantity-search';
import { resetData, selectPriceList } from './data-slice';
import { selectPrice, selectWorkingJob } from './working-job-selectors';

const NO_CONSTRAINTS = { budget: null, deadline: null };

// Compare's `{ budget, deadline }` by job id. They are not part of the job, so
// they are not stored and setting them does not return the job to draft.
const compareSlice = createSlice({
  name: 'compare',
  initialState: {},
  reducers: {
    setConstraints(constraintsByJobId, { payload: { jobId, constraints } }) {
      constraintsByJobId[jobId] = constraints;
    },
  },
  extraReducers: builder => builder.addCase(resetData, () => ({})),
});

export const compareReducer = compareSlice.reducer;
const { setConstraints } = compareSlice.actions;

export const selectConstraints = state =>
  state.compare[selectWorkingJob(state).id] ?? NO_CONSTRAINTS;

/** Selects `{ quantity, total, saving }` if a larger quantity costs less, or null. */
export const selectQuantitySaving = createSelector(
  [selectWorkingJob, selectPriceList, selectPrice],
  findQuantitySaving,
);

/** Applies `changes` to the working job's budget and deadline. */
export const editConstraints = changes => (dispatch, getState) => {
  const jobId = selectWorkingJob(getState()).id;
  const constraints = { ...selectConstraints(getState()), ...changes };
  dispatch(setConstraints({ jobId, constraints }));
};
