import { useEffect } from 'react';

import { BrandHero } from '../../components/BrandHero';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useServices } from '../../contexts/ServicesContext';
import { useSignInFlow } from '../../contexts/SignInFlowContext';
import { useForm } from '../../hooks/useForm';
import { useRequestEmailCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { emailFormSchema } from '../../utils/accountSchemas';
import { AppleSignInButton } from './components/AppleSignInButton';
import { LegalConsent } from './components/LegalConsent';
import { RoleChoice } from './components/RoleChoice';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { appleSignIn } = useServices();
  const { flow, setFlow, updateFlow } = useSignInFlow();
  const requestCode = useRequestEmailCode();
  const form = useForm({
    schema: emailFormSchema,
    initialValues: { email: flow?.codeRequest?.email ?? '' },
    onSubmit: async ({ email }) => {
      await requestCode.mutateAsync(email);
      if (navigation.isFocused()) {
        navigation.navigate('EmailCode', { email });
      }
    },
  });

  // The event fires when the user leaves, but not when signing in removes the screen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setFlow(null)),
    [navigation, setFlow],
  );

  return (
    <BrandHero title="Big days for little people">
      <RoleChoice value={flow?.role ?? 'family'} onChange={(role) => updateFlow({ role })} />
      <FormTextField
        form={form}
        name="email"
        label="Email address"
        hideLabel
        placeholder="Email address"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <FormError error={form.submitError} />
      <SubmitButton
        label="Email me a code"
        offlineMessage="You’re offline. Connect to sign in."
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
      <Button
        label="Browse as a guest"
        variant="link"
        onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
      />
      <LegalConsent />
    </BrandHero>
  );
}
