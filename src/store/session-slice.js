import { createSlice } from '@reduxjs/toolkit';
import { resetData } from './data-slice';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // 'ready', 'unavailable' (the store cannot be opened) or 'newer-format'.
    storageStatus: 'unavailable',
    unreadableTables: [],
    // The local date, YYYY-MM-DD.
    today: null,
    // An object, so that the same text shown twice restarts the snackbar.
    message: null,
  },
  reducers: {
    setStorageStatus(session, { payload }) {
      session.storageStatus = payload;
    },
    setUnreadableTables(session, { payload }) {
      session.unreadableTables = payload;
    },
    setToday(session, { payload }) {
      session.today = payload;
    },
    showMessage(session, { payload }) {
      session.message = { text: payload };
    },
    hideMessage(session) {
      session.message = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(resetData, session => {
      session.unreadableTables = [];
    }),
});

export const sessionReducer = sessionSlice.reducer;
export const {
  setStorageStatus,
  setUnreadableTables,
  setToday,
  showMessage,
  hideMessage,
} = sessionSlice.actions;

export const selectStorageStatus = state => state.session.storageStatus;
export const selectUnreadableTables = state => state.session.unreadableTables;
export const selectToday = state => state.session.today;
export const selectMessage = state => state.session.message;
