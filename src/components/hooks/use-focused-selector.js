import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** useSelector that keeps its last value while another screen covers this one. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
}
