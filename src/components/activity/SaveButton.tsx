import type { ActivityCard } from '../../api';
import { useAuth } from '../../contexts/AuthContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenSignIn } from '../../hooks/useRequireSignIn';
import { useIsActivitySaved, useSetActivitySaved } from '../../hooks/useSavedActivities';
import { IconButton } from '../IconButton';
import { useShowToast } from '../Toast';

interface SaveButtonProps {
  activity: Pick<ActivityCard, 'id' | 'title'>;
  size?: number;
}

export function SaveButton({ activity, size }: SaveButtonProps) {
  const { isSignedIn } = useAuth();
  const isOnline = useIsOnline();
  const isSaved = useIsActivitySaved(activity.id);
  const setActivitySaved = useSetActivitySaved();
  const openSignIn = useOpenSignIn();
  const showToast = useShowToast();

  function toggleSaved() {
    if (!isOnline) {
      showToast('You’re offline. Connect to change your saved activities.', 'error');
    } else if (isSignedIn) {
      setActivitySaved({ activityId: activity.id, isSaved: !isSaved });
    } else {
      openSignIn({ activityIdToSave: activity.id });
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      iconColor={isSaved ? 'primary' : 'text'}
      label={isSaved ? `Remove ${activity.title} from saved` : `Save ${activity.title}`}
      size={size}
      onPress={toggleSaved}
    />
  );
}
