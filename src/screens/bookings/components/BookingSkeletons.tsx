import { StyleSheet, View } from 'react-native';

import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { ListSkeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';

export function BookingCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <View style={styles.cards}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <ActivityRowsSkeleton rowCount={1} />
        </Card>
      ))}
    </View>
  );
}

export function BookingDetailSkeleton() {
  return (
    <>
      <BookingCardsSkeleton cardCount={1} />
      <Card>
        <ListSkeleton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});
