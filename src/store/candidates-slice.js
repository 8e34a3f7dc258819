import { createSlice } from '@reduxjs/toolkit';

// The design chosen for each side in the Fit Checker and not yet attached.
const candidatesSlice = createSlice({
  name: 'candidates',
  initialState: { front: null, back: null },
  reducers: {},
});

export const candidatesReducer = candidatesSlice.reducer;

/** Selects the ids of the designs that have files but no record yet. */
export const selectCandidateIds = state =>
  Object.values(state.candidates).flatMap(design => design?.id ?? []);
