import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { resolveLink } from './links';

/**
 * Opens links and tapped notifications on top of the current screen. Render it after
 * SignInNavigation, whose launch effect would otherwise discard a link that waits for sign-in.
 */
export function LinkNavigation() {
  const { push, subscribeToLinks } = useServices();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const sheets = useBottomSheetModal();

  const openLink = useEffectEvent((url: string) => {
    const link = resolveLink(url);
    if (!link) {
      return;
    }
    // An open sheet would cover the new screen.
    sheets.dismissAll();
    if (link.requiresSignIn) {
      requireSignIn(link.target);
    } else {
      navigation.dispatch(CommonActions.navigate(link.target.name, link.target.params));
    }
  });

  useEffect(() => subscribeToLinks((url) => openLink(url)), [subscribeToLinks]);
  useEffect(() => push.subscribeToTaps((path) => openLink(path)), [push]);

  return null;
}
