import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useSavedActivityCount } from '../../../hooks/useSavedActivities';
import { formatNumber } from '../../../utils/text';
import { RecentlyViewedRow } from '../../recent/RecentlyViewedRow';

export function ActivitiesGroup() {
  const navigation = useNavigation();
  const savedCount = useSavedActivityCount();

  return (
    <ListGroup title="Activities">
      <ListRow
        icon="heart-outline"
        title="Saved activities"
        value={savedCount ? formatNumber(savedCount) : undefined}
        onPress={() => navigation.navigate('SavedActivities')}
      />
      <ListRow
        icon="comment-text-outline"
        title="My reviews, tips and ideas"
        onPress={() => navigation.navigate('OwnPosts', { type: 'review' })}
      />
      <RecentlyViewedRow />
    </ListGroup>
  );
}
