import { createSlice } from '@reduxjs/toolkit';
import { resetData } from './data-slice';

const initialState = {
  // The working copy that the Calculator and its tool screens edit. It outlives
  // those screens, which still render while they animate away.
  job: null,
  // What Discard returns to. Null for restored edits of a job never saved.
  baselineJob: null,
};

const jobEditorSlice = createSlice({
  name: 'jobEditor',
  initialState,
  reducers: {
    loadJobEditor: (editor, { payload: { job, baselineJob = job } }) => ({
      job,
      baselineJob,
    }),
    setWorkingJob(editor, { payload }) {
      editor.job = payload;
    },
    clearJobEditor: () => initialState,
  },
  extraReducers: builder => builder.addCase(resetData, () => initialState),
});

export const jobEditorReducer = jobEditorSlice.reducer;
export const { loadJobEditor, setWorkingJob, clearJobEditor } =
  jobEditorSlice.actions;
