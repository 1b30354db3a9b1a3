import { StyleSheet, View } from 'react-native';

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

const CELL_PADDING = spacing.md / 2;

export function IdeaGrid({ query, emptyTitle }: IdeaGridProps) {
  const requireSignIn = useRequireSignIn();
  const columnCount = useIsNarrowForText() ? 1 : 2;

  return (
    <View style={styles.grid}>
      <PagedList
        query={query}
        numColumns={columnCount}
        renderItem={(idea) => <IdeaCard idea={idea} style={styles.cell} />}
        skeleton={
          <View style={styles.cell}>
            <IdeaCardsSkeleton />
          </View>
        }
        emptyState={
          <View style={styles.cell}>
            <EmptyState
              image={stateImages.noReviews}
              title={emptyTitle}
              message="A rainy-day game, a hidden playground, a picnic spot: other parents would love to know."
            >
              <Button
                label="Share an idea"
                onPress={() => requireSignIn({ name: 'IdeaComposer' })}
              />
            </EmptyState>
          </View>
        }
      />
    </View>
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
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  skeleton: { flexDirection: 'row', gap: spacing.md },
  skeletonCard: { flex: 1 },
});
