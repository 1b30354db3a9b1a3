import { useState } from 'react';

import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { useSignInFlow } from '../../contexts/SignInFlowContext';
import { useRequestEmailCode, useVerifyEmailCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/httpClient';
import { getErrorMessage } from '../../utils/errorMessages';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';
import { ResendButton } from './components/ResendButton';

export function EmailCodeScreen({ route }: RootScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const sentAt = useSignInFlow().flow?.codeRequest?.sentAt ?? 0;
  const showToast = useShowToast();
  const requestCode = useRequestEmailCode();
  const verifyCode = useVerifyEmailCode(email);
  const [code, setCode] = useState('');
  const isCodeRefused =
    verifyCode.error instanceof ApiError && verifyCode.error.code === 'code_incorrect';

  function changeCode(newCode: string) {
    // A repeated submission would use up one of the code's five attempts.
    if (newCode === code || verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      verifyCode.mutate(newCode);
    }
  }

  function resendCode() {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => showToast('A new code is on its way.') });
  }

  return (
    <Screen
      title="Sign in"
      scrollable
      footer={
        <SubmitButton
          label="Continue"
          offlineMessage="You’re offline. Connect to sign in."
          disabled={code.length < CODE_LENGTH || isCodeRefused}
          loading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <LargeTitle overline="No password needed" title="Check your email" />
      <Text color="textSecondary">
        We sent a 6-digit code to <Text weight="semibold">{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeInput
        value={code}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        onChange={changeCode}
      />
      <FormError error={requestCode.error} />
      <ResendButton sentAt={sentAt} loading={requestCode.isPending} onPress={resendCode} />
    </Screen>
  );
}
