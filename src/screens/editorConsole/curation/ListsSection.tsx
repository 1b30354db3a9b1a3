import { useNavigation } from '@react-navigation/native';

import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { CardRowsSkeleton } from '../../../components/CardRowsSkeleton';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useEditorLists } from '../../../hooks/useEditorCuration';
import { spacing, stateImages } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { OFFLINE_MESSAGE } from '../components/CommandButton';
import { useConfirmation } from '../components/useConfirmation';
import { buildDeletionConfirmation, describeWindow, formatRadius } from './curationTexts';
import { DeleteButton } from './DeleteButton';
import { WindowStatePill } from './WindowStatePill';

export function ListsSection() {
  const navigation = useNavigation();
  const listsQuery = useEditorLists();
  const { requestConfirmation, dialog } = useConfirmation();

  return (
    <>
      <PagedList
        query={listsQuery}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<CardRowsSkeleton />}
        renderItem={(list) => (
          <Card padding={spacing.md}>
            <ActivityRow
              title={list.title}
              photoUrl={list.coverUrl}
              badge={<WindowStatePill state={list.state} />}
              subtitle={joinDetails(list.regionLabel, formatRadius(list.radiusKm))}
              caption={joinDetails(
                formatCount(list.activityIds.length, 'activity', 'activities'),
                describeWindow(list),
              )}
              onPress={() => navigation.navigate('ListEditor', { listId: list.id })}
              trailing={
                <DeleteButton
                  title={list.title}
                  onPress={() => requestConfirmation(buildDeletionConfirmation('deleteList', list))}
                />
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            image={stateImages.noSaved}
            title="No lists yet"
            message="Pick the best of a city, and families there will see it on Home."
          />
        }
      />
      {dialog}
    </>
  );
}
