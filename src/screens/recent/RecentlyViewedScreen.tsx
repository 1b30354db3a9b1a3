import { ActivityRow } from '../../components/activity/ActivityRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { useRecentActivities } from '../../hooks/useRecentActivities';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, stateImages } from '../../theme';

export function RecentlyViewedScreen({ navigation }: RootScreenProps<'RecentlyViewed'>) {
  const activities = useRecentActivities();

  return (
    <Screen title="Recently viewed" scrollable>
      {activities.length > 0 ? (
        <OfflineNotice message="These are kept on your phone, so you can still open them." />
      ) : (
        <EmptyState
          image={stateImages.noActivities}
          title="Nothing viewed yet"
          message="Activities you open are kept here, so you can read them without a connection."
        >
          <Button
            label="Find activities"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      )}
      {activities.map((activity) => (
        <Card key={activity.id} padding={spacing.md}>
          <ActivityRow
            title={activity.title}
            photoUrl={activity.photoUrl}
            subtitle={activity.provider.name}
            caption={activity.address}
            onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
          />
        </Card>
      ))}
    </Screen>
  );
}
