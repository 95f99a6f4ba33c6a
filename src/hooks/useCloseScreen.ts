import { useNavigation } from 'expo-router';

/** Returns a function that closes the current screen. A second call does not close another one. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
