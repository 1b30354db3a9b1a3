import { StyleSheet } from 'react-native';

import type { IdeaDetail } from '../../../api';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../../components/PagedList';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { radii, spacing, stateImages } from '../../../theme';
import { IDEA_CARD_HEIGHT, IdeaCard } from './IdeaCard';

interface IdeaGridProps {
  query: PagedQuery<IdeaDetail>;
  emptyTitle: string;
}

export function IdeaGrid({ query, emptyTitle }: IdeaGridProps) {
  const requireSignIn = useRequireSignIn();
  const isSingleColumn = useIsNarrowForText();

  return (
    <PagedList
      query={query}
      numColumns={isSingleColumn ? 1 : 2}
      renderItem={(idea, index) => {
        const columnStyle = index % 2 === 0 ? styles.leftCell : styles.rightCell;
        return <IdeaCard idea={idea} style={[styles.cell, !isSingleColumn && columnStyle]} />;
      }}
      skeleton={<IdeaCardsSkeleton />}
      emptyState={
        <EmptyState
          image={stateImages.noReviews}
          title={emptyTitle}
          message="A rainy-day game, a hidden playground, a picnic spot: other parents would love to know."
        >
          <Button label="Share an idea" onPress={() => requireSignIn({ name: 'IdeaComposer' })} />
        </EmptyState>
      }
    />
  );
}

export function IdeaCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={IDEA_CARD_HEIGHT} radius={radii.card} style={styles.skeletonCard} />
      <Skeleton height={IDEA_CARD_HEIGHT} radius={radii.card} style={styles.skeletonCard} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
  skeleton: { flexDirection: 'row', gap: spacing.md },
  skeletonCard: { flex: 1 },
});
