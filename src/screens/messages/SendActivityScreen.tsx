import type { ActivityCard } from '../../api';
import { ActivityRow, ActivityRowsSkeleton } from '../../components/activity/ActivityRow';
import { describeActivity } from '../../components/activity/describeActivity';
import { Card } from '../../components/Card';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryView } from '../../components/QueryView';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { useShowToast } from '../../components/Toast';
import { useDrafts } from '../../contexts/messaging/DraftsContext';
import { useActivity } from '../../hooks/useActivity';
import { useStartConversation } from '../../hooks/useConversations';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { RecipientList } from './components/RecipientList';

/** Opens the chosen person's conversation with the activity attached, so that a note can be added. */
export function SendActivityScreen({ navigation, route }: RootScreenProps<'SendActivity'>) {
  const activityQuery = useActivity(route.params.activityId);
  const startMutation = useStartConversation();
  const { updateDraft } = useDrafts();
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  function openConversation(userId: string, activity: ActivityCard) {
    startMutation.mutate(userId, {
      onSuccess: (conversationId) => {
        updateDraft(conversationId, { activity });
        navigation.replace('Conversation', { conversationId });
      },
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <Screen title="Send to someone" backButton="close" scrollable>
      <QueryView
        query={activityQuery}
        skeleton={<ActivityRowsSkeleton />}
        notFoundState={<RemovedState title="This activity is no longer listed" />}
      >
        {(activity) => (
          <>
            <Card padding={spacing.md}>
              <ActivityRow
                title={activity.title}
                photoUrl={activity.photoUrl}
                subtitle={describeActivity(activity).availability}
              />
            </Card>
            <OfflineNotice message="Connect to send this activity." />
            <RecipientList
              activity={activity}
              disabled={!isOnline || startMutation.isPending}
              onChoose={(userId) => openConversation(userId, activity)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
