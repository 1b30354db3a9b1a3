import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { useBestOfList } from '../../hooks/useCuration';
import type { RootScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/text';
import { CollectionList } from './components/CollectionList';

export function BestOfListScreen({ route }: RootScreenProps<'BestOfList'>) {
  const listQuery = useBestOfList(route.params.listId);

  return (
    <Screen
      title="Editors’ picks"
      actions={
        listQuery.isSuccess && (
          <ShareButton kind="lists" targetId={listQuery.data.id} title={listQuery.data.title} />
        )
      }
    >
      <CollectionList
        query={listQuery}
        removedTitle="This list is no longer available"
        renderHeading={(list) => (
          <LargeTitle
            overline={formatCount(list.activityCount, 'activity', 'activities')}
            title={list.title}
          />
        )}
      />
    </Screen>
  );
}
