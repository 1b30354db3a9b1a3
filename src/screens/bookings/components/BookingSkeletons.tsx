import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { ListSkeleton } from '../../../components/Skeleton';

export function BookingCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, cardIndex) => (
    <Card key={cardIndex}>
      <ActivityRowsSkeleton rowCount={1} />
    </Card>
  ));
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
