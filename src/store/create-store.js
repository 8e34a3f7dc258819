import { configureStore } from '@reduxjs/toolkit';
import { candidatesReducer } from './candidates-slice';
import { compareReducer } from './compare-slice';
import { dataReducer } from './data-slice';
import { jobEditorReducer } from './job-editor-slice';
import { loadData, refreshToday } from './lifecycle-thunks';
import { priceListEditorReducer } from './price-list-editor-slice';
import { sessionReducer } from './session-slice';

/** Creates the store and loads the stored data. Thunks receive `services`. */
export function createStore(services) {
  const store = configureStore({
    reducer: {
      candidates: candidatesReducer,
      compare: compareReducer,
      data: dataReducer,
      jobEditor: jobEditorReducer,
      priceListEditor: priceListEditorReducer,
      session: sessionReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every job on each slider step.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshToday());
  store.dispatch(loadData());
  return store;
}
