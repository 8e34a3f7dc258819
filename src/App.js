import { useEffect, useRef, useState } from 'react';
import { AppState, StatusBar } from 'react-native';
import { ThemeProvider } from '@react-native-material/core';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { FailureView } from './components/FailureView';
import { LastPressContext } from './components/hooks/use-double-tap-filter';
import { ServicesContext } from './components/hooks/use-services';
import { materialTheme } from './components/material-theme';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { Navigator } from './screens/Navigator';
import { createStore } from './store/create-store';
import {
  closeEditorsAfterCrash,
  loadData,
  refreshToday,
  storeUnsavedEdits,
} from './store/lifecycle-thunks';
import { selectStorageStatus } from './store/session-slice';

function CrashView({ resetErrorBoundary }) {
  return <FailureView cause="crash" onRetry={resetErrorBoundary} />;
}

function AppContent() {
  const dispatch = useDispatch();
  const storageStatus = useSelector(selectStorageStatus);

  useEffect(() => {
    // iOS can end an 'inactive' app from the switcher without reporting 'background'.
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? refreshToday() : storeUnsavedEdits()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  if (storageStatus === 'newer-format') {
    return <FailureView cause={storageStatus} />;
  }
  if (storageStatus === 'unavailable') {
    return (
      <FailureView cause={storageStatus} onRetry={() => dispatch(loadData())} />
    );
  }
  return (
    <OverlayProvider>
      <Navigator />
    </OverlayProvider>
  );
}

export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const lastPressRef = useRef(null);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={materialTheme}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <StatusBar barStyle="light-content" />
              <LastPressContext value={lastPressRef}>
                <ErrorBoundary
                  FallbackComponent={CrashView}
                  onError={() => store.dispatch(closeEditorsAfterCrash())}
                >
                  <AppContent />
                </ErrorBoundary>
              </LastPressContext>
            </Provider>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
