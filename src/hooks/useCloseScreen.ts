import { useNavigation } from '@react-navigation/native';

/** `goBack` for the end of a request. If the user has left meanwhile, it closes no other screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
