import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { registerDeviceTokenMutation } from '../api/@tanstack/react-query.gen';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePersistedState } from '../hooks/usePersistedState';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

const MAX_RETRY_COUNT = 3;
const isRegisteredSchema = z.boolean();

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

  useUnregisterAfterSignOut();

  return null;
}

/**
 * Invalidates the token on the phone, because an offline sign-out may never reach the server. On
 * Android that needs the network too, so it is repeated until it succeeds, also after a restart.
 */
function useUnregisterAfterSignOut(): void {
  const { push } = useServices();
  const { isSignedIn } = useAuth();
  const isOnline = useIsOnline();
  const [isRegistered, setIsRegistered, isLoaded] = usePersistedState(
    'isPushRegistered',
    isRegisteredSchema,
    false,
  );

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    if (isSignedIn) {
      setIsRegistered(true);
    } else if (isRegistered) {
      push
        .unregister()
        .then(() => setIsRegistered(false))
        .catch((error: unknown) => console.warn('Cannot unregister the device push token', error));
    }
    // `isOnline` is a dependency so that reconnecting repeats a failed attempt.
  }, [isLoaded, isSignedIn, isRegistered, isOnline, push, setIsRegistered]);
}
