import { useWindowDimensions } from 'react-native';
import { metrics } from '../../theme';

/** Returns whether few lines fit the window: a small phone, or large text. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height < metrics.shortWindowHeight * fontScale;
}
