import type { ActivityCard } from '../../api';
import { ActivityRow, ActivityRowsSkeleton } from '../../components/activity/ActivityRow';
import { describeActivity } from '../../components/activity/describeActivity';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryView } from '../../components/QueryView';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { useShowToast } from '../../components/Toast';
import { useDrafts } from '../../contexts/messaging/DraftsContext';
import { useActivity } from '../../hooks/useActivity';
import { useStartConversation } from '../../hooks/useConversations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareLink } from '../../hooks/useShareLink';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, stateImages } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { RecipientList } from './components/RecipientList';

const emptyState = (
  <EmptyState
    compact
    image={stateImages.noMessages}
    title="No one to send to yet"
    message="People from your plans and conversations show up here. Anyone can open a link."
  />
);

/** Opens the chosen person's conversation with the activity attached, so that a note can be added. */
export function SendActivityScreen({ navigation, route }: RootScreenProps<'SendActivity'>) {
  const activityQuery = useActivity(route.params.activityId);
  const startMutation = useStartConversation();
  const { updateDraft } = useDrafts();
  const showToast = useShowToast();
  const shareLink = useShareLink();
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
              emptyState={emptyState}
              disabled={!isOnline || startMutation.isPending}
              onChoose={(userId) => openConversation(userId, activity)}
            />
            <Button
              variant="secondary"
              icon="share-variant-outline"
              label="Share a link instead"
              onPress={() =>
                shareLink({ kind: 'activities', targetId: activity.id, title: activity.title })
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
