import AsyncStorage from '@react-native-async-storage/async-storage';
import { differenceInDays } from 'date-fns';
import { createContext, type PropsWithChildren, useCallback, useContext, useState } from 'react';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { useRequestPushPermission } from '../hooks/usePushPermission';
import { useServices } from './ServicesContext';

const OFFERED_AT_STORAGE_KEY = 'notificationsOfferedAt';
const OFFER_INTERVAL_DAYS = 14;

const explanations = {
  booking: {
    title: 'Want a reminder?',
    message: 'We’ll remind you the day before, and tell you straight away if anything changes.',
  },
  waitlist: {
    title: 'Hear when a seat opens?',
    message: 'We’ll tell you as soon as it’s your turn, so you have time to take it.',
  },
  message: {
    title: 'Hear when they reply?',
    message: 'We’ll let you know about new messages, even when Puddlehop is closed.',
  },
  plan: {
    title: 'Keep up with your plan?',
    message: 'We’ll let you know when friends and family add ideas or comments.',
  },
};

type OfferReason = keyof typeof explanations;
type OfferNotifications = (reason: OfferReason) => Promise<void>;

const NotificationOfferContext = createContext<OfferNotifications | null>(null);

async function isOfferDue(): Promise<boolean> {
  const offeredAt = await AsyncStorage.getItem(OFFERED_AT_STORAGE_KEY);
  return !offeredAt || differenceInDays(new Date(), offeredAt) >= OFFER_INTERVAL_DAYS;
}

export function NotificationOfferProvider({ children }: PropsWithChildren) {
  const { push } = useServices();
  const requestMutation = useRequestPushPermission();
  const [reason, setReason] = useState<OfferReason | null>(null);

  const offerNotifications = useCallback<OfferNotifications>(
    async (offerReason) => {
      if ((await push.getPermission()) === 'undetermined' && (await isOfferDue())) {
        await AsyncStorage.setItem(OFFERED_AT_STORAGE_KEY, new Date().toISOString());
        setReason(offerReason);
      }
    },
    [push],
  );

  function acceptOffer() {
    setReason(null);
    requestMutation.mutate();
  }

  return (
    <NotificationOfferContext value={offerNotifications}>
      {children}
      {reason && (
        <ConfirmDialog
          visible
          {...explanations[reason]}
          confirmLabel="Turn on notifications"
          cancelLabel="Not now"
          onConfirm={acceptOffer}
          onCancel={() => setReason(null)}
        />
      )}
    </NotificationOfferContext>
  );
}

/**
 * Returns a function to call after an action that leads to notifications. It explains them before
 * the system prompt, and does nothing once the user has decided or within OFFER_INTERVAL_DAYS.
 */
export function useOfferNotifications(): OfferNotifications {
  const offerNotifications = useContext(NotificationOfferContext);
  if (!offerNotifications) {
    throw new Error('useOfferNotifications requires a NotificationOfferProvider ancestor');
  }
  return offerNotifications;
}
