import { useNavigation } from '@react-navigation/native';

import { StatTiles } from '../../components/StatTiles';
import { useOwnReviews } from '../../hooks/useReviews';
import { useSavedActivityCount } from '../../hooks/useSavedActivities';
import { formatNumber } from '../../utils/text';

function formatStat(count: number | undefined): string {
  return count === undefined ? '–' : formatNumber(count);
}

export function ProfileStats() {
  const navigation = useNavigation();
  const savedCount = useSavedActivityCount();
  const counts = useOwnReviews('review').data?.pages[0];

  return (
    <StatTiles
      large
      stats={[
        {
          label: 'Saved',
          value: formatStat(savedCount),
          onPress: () => navigation.navigate('SavedActivities'),
        },
        {
          label: 'Reviews',
          value: formatStat(counts?.reviewCount),
          onPress: () => navigation.navigate('OwnPosts', { type: 'review' }),
        },
        {
          label: 'Tips',
          value: formatStat(counts?.tipCount),
          onPress: () => navigation.navigate('OwnPosts', { type: 'tip' }),
        },
      ]}
    />
  );
}
