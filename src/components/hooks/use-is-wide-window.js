import { useWindowDimensions } from 'react-native';
import { metrics } from '../../theme';

/** Returns whether the window has room for two columns, as on a tablet. */
export function useIsWideWindow() {
  return useWindowDimensions().width >= metrics.wideWindowWidth;
}
