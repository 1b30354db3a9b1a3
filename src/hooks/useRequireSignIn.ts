import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { use } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { type SignInFlow, useSignInFlow } from '../contexts/SignInFlowContext';

type RootParamList = ReactNavigation.RootParamList;

/** A root route. Its params are persisted, so they must be JSON values. */
export type SignInTarget = {
  [Name in keyof RootParamList]: undefined extends RootParamList[Name]
    ? { name: Name; params?: RootParamList[Name] }
    : { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

/** Returns a function that opens Welcome. By default, sign-in then returns to the current screen. */
export function useOpenSignIn(): (flow?: SignInFlow) => void {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const { setFlow } = useSignInFlow();

  return (flow) => {
    const route = container?.getRootState()?.routes.at(-1);
    const target =
      route && route.name !== 'Tabs'
        ? { name: route.name, params: { ...route.params } }
        : undefined;
    setFlow({ target, ...flow });
    navigation.navigate('Welcome');
  };
}

/** Returns a function that opens `target`: at once for a user, and after sign-in for a guest. */
export function useRequireSignIn(): (target: SignInTarget) => void {
  const navigation = useNavigation();
  const { isSignedIn } = useAuth();
  const openSignIn = useOpenSignIn();

  return (target) => {
    if (isSignedIn) {
      navigation.dispatch(CommonActions.navigate(target.name, target.params));
    } else {
      openSignIn({ target });
    }
  };
}
