import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { registerDeviceTokenMutation } from '../api/@tanstack/react-query.gen';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAuth, useOnSignOut } from './AuthContext';
import { useServices } from './ServicesContext';

const MAX_RETRY_COUNT = 3;

/**
 * Sends the device token at launch, at sign-in, on reconnecting and when it changes. A token needs
 * no permission, so notifications start as soon as the user allows them, also in Settings.
 */
export function PushRegistration() {
  const { push } = useServices();
  const { userId } = useAuth();
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    ...registerDeviceTokenMutation(),
    retry: MAX_RETRY_COUNT,
  });

  useEffect(() => {
    if (userId && isOnline) {
      return push.subscribeToToken((device) => registerDevice({ body: device }));
    }
    return undefined;
  }, [userId, isOnline, push, registerDevice]);

  useOnSignOut(
    useCallback(() => {
      // Not awaited: on Android it needs the network. The server also drops the token by itself.
      push.unregister().catch((error: unknown) => console.warn('Cannot unregister push', error));
    }, [push]),
  );

  return null;
}
