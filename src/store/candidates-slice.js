import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // Per side, the design chosen in the Fit Checker and not yet attached:
  // `{ design, confirmedInputs }`. `confirmedInputs` holds the report inputs
  // for which its safe margin was confirmed, or null.
  bySide: {},
  // The id of the design that is being picked or copied.
  importingId: null,
  importError: null,
};

const candidatesSlice = createSlice({
  name: 'candidates',
  initialState,
  reducers: {
    startImport(candidates, { payload: designId }) {
      candidates.importingId = designId;
      candidates.importError = null;
    },
    finishImport(candidates, { payload: { designId, side, design, error } }) {
      // The user left the Fit Checker while this import ran.
      if (candidates.importingId !== designId) {
        return;
      }
      candidates.importingId = null;
      candidates.importError = error ?? null;
      if (design) {
        candidates.bySide[side] = { design, confirmedInputs: null };
      }
    },
    dismissImportError(candidates) {
      candidates.importError = null;
    },
    setConfirmedInputs(candidates, { payload: { side, inputs } }) {
      candidates.bySide[side].confirmedInputs = inputs;
    },
    removeCandidates(candidates, { payload: sides }) {
      sides.forEach(side => delete candidates.bySide[side]);
    },
    resetCandidates: () => initialState,
  },
});

export const candidatesReducer = candidatesSlice.reducer;
export const {
  startImport,
  finishImport,
  dismissImportError,
  setConfirmedInputs,
  removeCandidates,
  resetCandidates,
} = candidatesSlice.actions;

export const selectCandidatesBySide = state => state.candidates.bySide;
export const selectIsImporting = state => state.candidates.importingId !== null;
export const selectImportError = state => state.candidates.importError;

/** Selects the ids of the designs that may have files but have no record yet. */
export const selectCandidateIds = ({ candidates }) =>
  Object.values(candidates.bySide)
    .map(({ design }) => design.id)
    .concat(candidates.importingId ?? []);
