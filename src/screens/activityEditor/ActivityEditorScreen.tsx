import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormSkeleton } from '../../components/form/FormSkeleton';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAuth } from '../../contexts/AuthContext';
import { useEditableActivity } from '../../hooks/useActivityEditing';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { isNotFoundError } from '../../utils/errorMessages';
import { EditorSteps } from './components/EditorSteps';
import { buildDraftKey } from './draftStorage';
import { useLoadedDraft } from './useStoredDraft';

export function ActivityEditorScreen({ route, navigation }: RootScreenProps<'ActivityEditor'>) {
  const { activityId, providerId, step } = route.params ?? {};
  const { userId } = useAuth();
  const storedDraft = useLoadedDraft(buildDraftKey({ userId, activityId, providerId }));
  const activityQuery = useEditableActivity(activityId);
  const isFirstFetchPending = activityQuery.isFetching && !activityQuery.isFetchedAfterMount;
  const activity = isFirstFetchPending ? undefined : activityQuery.data;
  const isDeleted = isNotFoundError(activityQuery.error);

  if (storedDraft !== undefined && (!activityId || activity) && !isDeleted) {
    return (
      <EditorSteps
        source={{ initialActivity: activity, storedDraft, providerId }}
        initialStep={step ?? storedDraft?.step ?? 'basics'}
      />
    );
  }
  return (
    <Screen title={activityId ? 'Edit activity' : 'New activity'} backButton="close" scrollable>
      {isDeleted ? (
        <EmptyState
          image={stateImages.noResults}
          title="This activity is gone"
          message="It may have been deleted on another phone."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <QueryFallback query={activityQuery} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
