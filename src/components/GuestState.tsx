import { useOpenSignIn } from '../hooks/useRequireSignIn';
import { stateImages } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface GuestStateProps {
  title: string;
  /** What signing in gives. */
  message: string;
  image?: number;
  compact?: boolean;
}

/** Replaces content that needs an account. Sign-in returns to the same screen. */
export function GuestState({ image = stateImages.signIn, ...stateProps }: GuestStateProps) {
  const openSignIn = useOpenSignIn();

  return (
    <EmptyState image={image} {...stateProps}>
      <Button label="Sign in or sign up" onPress={() => openSignIn()} />
    </EmptyState>
  );
}
