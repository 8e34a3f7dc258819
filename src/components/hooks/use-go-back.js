import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
