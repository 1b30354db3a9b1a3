import type { PropsWithChildren } from 'react';

import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useAppMode } from '../../contexts/AppModeContext';
import { useOwnProvider } from '../../hooks/useOwnProvider';
import { BusinessIntroScreen } from './profile/BusinessIntroScreen';

/**
 * In provider mode, replaces the tabs with the set-up for a user who has no business. After a
 * failed request it shows the tabs, whose screens offer Retry, the mode switch and sign-out.
 */
export function ProviderGate({ children }: PropsWithChildren) {
  const isProviderMode = useAppMode().mode === 'provider';
  const { data, isLoading, isFetched } = useOwnProvider({ enabled: isProviderMode });

  if (isProviderMode && isLoading && !isFetched) {
    return (
      <Screen scrollable>
        <ListSkeleton />
      </Screen>
    );
  }
  return isProviderMode && data === null ? <BusinessIntroScreen /> : children;
}
