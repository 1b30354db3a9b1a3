import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { useAppleSignIn } from '../../../hooks/useSignIn';
import type { AppleSignIn } from '../../../services/appleSignIn/types';

interface AppleSignInButtonProps {
  appleSignIn: AppleSignIn;
}

export function AppleSignInButton({ appleSignIn }: AppleSignInButtonProps) {
  const { mutate, isPending, error } = useAppleSignIn(appleSignIn);

  // Apple's own button has no busy state.
  if (isPending) {
    return <Button label="Continue with Apple" variant="secondary" loading onPress={mutate} />;
  }
  return (
    <>
      <appleSignIn.Button onPress={() => mutate()} />
      <FormError error={error} />
    </>
  );
}
