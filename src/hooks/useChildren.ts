import type { ChildProfile } from '../api';
import { useCurrentUser } from './useCurrentUser';

const NO_CHILDREN: ChildProfile[] = [];

/** The user's children; empty for a guest and until the profile has loaded. */
export function useChildren(): ChildProfile[] {
  return useCurrentUser().data?.children ?? NO_CHILDREN;
}
