import { useQuery } from '@tanstack/react-query';

import { getProfileOptions } from '../api/@tanstack/react-query.gen';
import { useAuth } from '../contexts/AuthContext';

/** The signed-in user's profile. For a guest the query is disabled and has no data. */
export function useCurrentUser() {
  const { isSignedIn } = useAuth();

  return useQuery({ ...getProfileOptions(), enabled: isSignedIn });
}
