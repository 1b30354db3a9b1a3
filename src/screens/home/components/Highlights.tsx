import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { BestOfListDetail } from '../../../api';
import { ActivityRail, ActivityRailSkeleton } from '../../../components/activity/ActivityRail';
import { CAMPAIGN_BANNER_HEIGHT } from '../../../components/CampaignBanner';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import type { useHighlights } from '../../../hooks/useCuration';
import { radii, spacing } from '../../../theme';
import { CampaignCarousel } from './CampaignCarousel';
import { CategoryRow } from './CategoryRow';

interface HighlightsProps {
  query: ReturnType<typeof useHighlights>;
  /** False when there is nothing nearby to filter. */
  showsCategories: boolean;
}

/** Campaigns, categories and best-of lists. */
export function Highlights({ query, showsCategories }: HighlightsProps) {
  const { campaigns = [], lists = [] } = query.data ?? {};

  return (
    <>
      {query.isLoading && (
        <SkeletonGroup style={styles.bannerSkeleton}>
          <Skeleton height={CAMPAIGN_BANNER_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
      )}
      {campaigns.length > 0 && <CampaignCarousel campaigns={campaigns} />}
      {showsCategories && <CategoryRow />}
      {query.isLoadingError && showsCategories && (
        <Notice
          tone="warning"
          message="Our seasonal picks didn’t load."
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      )}
      {query.isLoading && (
        <View style={styles.list}>
          <Skeleton width="45%" height={28} />
          <ActivityRailSkeleton />
        </View>
      )}
      {lists.map((list) => (
        <BestOfRail key={list.id} list={list} />
      ))}
    </>
  );
}

function BestOfRail({ list }: { list: BestOfListDetail }) {
  const navigation = useNavigation();

  return (
    <View style={styles.list}>
      <SectionHeader
        large
        title={list.title}
        action={{
          label: 'See all',
          accessibilityLabel: `See all of ${list.title}`,
          onPress: () => navigation.navigate('BestOfList', { listId: list.id }),
        }}
      />
      <ActivityRail activities={list.activities} />
    </View>
  );
}

const styles = StyleSheet.create({
  bannerSkeleton: { marginTop: spacing.xs },
  list: { gap: spacing.md, paddingTop: spacing.sm },
});
