import { getGreeting } from '../utils/dates';
import { useCurrentUser } from './useCurrentUser';

/** "Good morning, Elena", or "Good morning" for a user without a name. */
export function useGreeting(): string {
  const firstName = useCurrentUser().data?.displayName.split(' ')[0];

  return firstName ? `${getGreeting()}, ${firstName}` : getGreeting();
}
