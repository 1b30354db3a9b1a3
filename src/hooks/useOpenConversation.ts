import { useRequireSignIn } from './useRequireSignIn';

/** Returns a function that opens the conversation with a user, after sign-in for a guest. */
export function useOpenConversation(): (userId: string) => void {
  const requireSignIn = useRequireSignIn();

  return (userId) => requireSignIn({ name: 'Conversation', params: { userId } });
}
