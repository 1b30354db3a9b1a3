import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useSignInFlow } from '../contexts/SignInFlowContext';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSelectModeAfterSignIn } from '../hooks/useOwnProvider';
import { useSetActivitySaved } from '../hooks/useSavedActivities';

const MAX_RESUME_AGE_MS = 60 * 60 * 1000;

/** Navigates when the user signs in or out, and at a launch in the middle of a sign-in. */
export function SignInNavigation() {
  const navigation = useNavigation();
  const { isSignedIn } = useAuth();
  const { flow, setFlow } = useSignInFlow();
  const user = useCurrentUser().data;
  const setActivitySaved = useSetActivitySaved();
  const selectMode = useSelectModeAfterSignIn();
  const wasSignedInRef = useRef<boolean>(undefined);

  const resumeCodeEntry = useEffectEvent(() => {
    if (flow?.codeRequest && Date.now() - flow.codeRequest.sentAt < MAX_RESUME_AGE_MS) {
      navigation.navigate('Welcome');
      navigation.navigate('EmailCode', { email: flow.codeRequest.email });
    } else {
      setFlow(null);
    }
  });

  const completeFlow = useEffectEvent(() => {
    setFlow(null);
    if (flow) {
      selectMode(flow);
    }
    if (flow?.activityIdToSave) {
      setActivitySaved({ activityId: flow.activityIdToSave, isSaved: true });
    }
    if (flow?.target) {
      const { name, params } = flow.target;
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }
    const isNewAccount = flow && (flow.isFirstAppleSignIn || user?.displayName === '');
    if (isNewAccount && flow.role !== 'provider') {
      // Above the target, so that finishing or skipping the set-up reveals it.
      navigation.navigate('FamilySetup');
    }
  });

  useEffect(() => {
    const wasSignedIn = wasSignedInRef.current;
    wasSignedInRef.current = isSignedIn;
    if (isSignedIn) {
      completeFlow();
    } else if (wasSignedIn) {
      // New route keys remount every screen, which drops private data held in component state.
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Welcome' }] });
    } else {
      resumeCodeEntry();
    }
  }, [isSignedIn, navigation]);

  return null;
}
