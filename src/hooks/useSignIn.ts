import { useMutation } from '@tanstack/react-query';

import { createAppleNonce, requestEmailCode, signInWithApple, verifyEmailCode } from '../api';
import { useAuth } from '../contexts/AuthContext';
import { useSignInFlow } from '../contexts/SignInFlowContext';
import type { AppleSignIn } from '../services/appleSignIn/types';

export function useRequestEmailCode() {
  const { updateFlow } = useSignInFlow();

  return useMutation({
    mutationFn: (email: string) => requestEmailCode({ body: { email }, throwOnError: true }),
    onSuccess: (_, email) => updateFlow({ codeRequest: { email, sentAt: Date.now() } }),
  });
}

export function useVerifyEmailCode(email: string) {
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: async (code: string) =>
      signIn((await verifyEmailCode({ body: { email, code }, throwOnError: true })).data),
  });
}

export function useAppleSignIn(appleSignIn: AppleSignIn) {
  const { signIn } = useAuth();
  const { updateFlow } = useSignInFlow();

  return useMutation({
    mutationFn: async () => {
      const { nonce } = (await createAppleNonce({ throwOnError: true })).data;
      const body = await appleSignIn.requestCredential(nonce);
      if (body) {
        updateFlow({ isFirstAppleSignIn: Boolean(body.fullName) });
        await signIn((await signInWithApple({ body, throwOnError: true })).data);
      }
    },
  });
}
