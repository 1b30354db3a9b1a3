import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActivityCard, ActivityCardsSkeleton } from '../../../components/activity/ActivityCard';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryView';
import { StatusPill } from '../../../components/StatusPill';
import { type SearchCriteria, useActivityCards } from '../../../hooks/useSearch';
import { spacing } from '../../../theme';

interface SelectedActivitiesProps {
  activityIds: string[];
  criteria: SearchCriteria;
}

/** The cards behind the selected marker; several at one venue scroll sideways. */
export function SelectedActivities({ activityIds, criteria }: SelectedActivitiesProps) {
  const cardsQuery = useActivityCards(activityIds, criteria);
  const cardWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const cards = cardsQuery.data?.items;

  if (cardsQuery.isLoading) {
    return <ActivityCardsSkeleton cardCount={1} />;
  }
  if (!cards) {
    return (
      <Card>
        <QueryFallback query={cardsQuery} skeleton={null} compact />
      </Card>
    );
  }
  if (cards.length === 0) {
    return <Notice tone="neutral" message="This activity is no longer listed." />;
  }
  return (
    <FlatList
      horizontal
      data={cards}
      renderItem={({ item, index }) => (
        <View style={{ width: cardWidth }}>
          <ActivityCard
            activity={item}
            badge={
              cards.length > 1 && (
                <StatusPill tone="info" label={`${index + 1} of ${cards.length} here`} />
              )
            }
          />
        </View>
      )}
      initialNumToRender={2}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  content: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    // Room for the cards' shadow, which the list would clip.
    paddingBottom: spacing.md,
  },
});
