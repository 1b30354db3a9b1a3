import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { z } from 'zod';

import { usePersistedState } from '../hooks/usePersistedState';

const signInFlowSchema = z.object({
  role: z.enum(['family', 'provider']).optional(),
  /** The address that a code was sent to, and when, in epoch milliseconds. */
  codeRequest: z.object({ email: z.string(), sentAt: z.number() }).optional(),
  /** The root route to open after sign-in. */
  target: z.object({ name: z.string(), params: z.looseObject({}).optional() }).optional(),
  activityIdToSave: z.string().optional(),
  /** Apple supplies the name, so an empty one cannot identify this new account. */
  isFirstAppleSignIn: z.boolean().optional(),
});

export type SignInFlow = z.infer<typeof signInFlowSchema>;
export type ChosenRole = NonNullable<SignInFlow['role']>;

interface SignInFlowState {
  /** Null unless a sign-in is in progress. */
  flow: SignInFlow | null;
  /** Starts a flow, or ends it with null. */
  setFlow: (flow: SignInFlow | null) => void;
  updateFlow: (changes: SignInFlow) => void;
}

const storedFlowSchema = signInFlowSchema.nullable();
const SignInFlowContext = createContext<SignInFlowState | null>(null);

/** Persists the sign-in in progress, because users close the app to fetch their code. */
export function SignInFlowProvider({ children }: PropsWithChildren) {
  const [flow, setFlow, isLoaded] = usePersistedState('signInFlow', storedFlowSchema, null);
  const value = useMemo<SignInFlowState>(
    () => ({
      flow,
      setFlow,
      updateFlow: (changes) => setFlow((current) => ({ ...current, ...changes })),
    }),
    [flow, setFlow],
  );

  return isLoaded ? <SignInFlowContext value={value}>{children}</SignInFlowContext> : null;
}

export function useSignInFlow(): SignInFlowState {
  const value = use(SignInFlowContext);
  if (!value) {
    throw new Error('useSignInFlow requires a SignInFlowProvider ancestor');
  }
  return value;
}
