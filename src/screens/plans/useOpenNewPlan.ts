import { StackActions, useNavigation } from '@react-navigation/native';

import { useOfferNotifications } from '../../contexts/NotificationOfferContext';

/** Returns a function that replaces the current screen with a plan just created or joined. */
export function useOpenNewPlan(): (planId: string) => void {
  const navigation = useNavigation();
  const offerNotifications = useOfferNotifications();

  return (planId) => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Plan', { planId }));
      void offerNotifications('plan');
    }
  };
}
