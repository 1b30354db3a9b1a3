import { useIsFocused } from '@react-navigation/native';

/** Query options for data that other users change: it refetches whenever its screen is shown. */
export function useRefetchOnFocusOptions() {
  return { subscribed: useIsFocused(), staleTime: 0 };
}
