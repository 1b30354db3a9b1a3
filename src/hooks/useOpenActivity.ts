import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ActivityCard } from '../api';

function getCardQueryKey(activityId: string): string[] {
  return ['openedActivityCard', activityId];
}

/** Returns a function that opens Activity Detail and leaves it the card to show while it loads. */
export function useOpenActivity(): (activity: ActivityCard) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (activity) => {
    queryClient.setQueryData(getCardQueryKey(activity.id), activity);
    navigation.navigate('ActivityDetail', { activityId: activity.id });
  };
}

/** The card that `useOpenActivity` was called with; undefined after a deep link. */
export function useOpenedActivityCard(activityId: string): ActivityCard | undefined {
  const queryClient = useQueryClient();
  // Read once, because the cache discards a query that has no observer.
  const [card] = useState(() =>
    queryClient.getQueryData<ActivityCard>(getCardQueryKey(activityId)),
  );
  return card;
}
