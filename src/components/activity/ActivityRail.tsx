import { FlatList, StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../api';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Photo } from '../Photo';
import { Rating } from '../Rating';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeActivity } from './describeActivity';
import { FitPill } from './FitPill';
import { SaveButton } from './SaveButton';

const CARD_WIDTH = 156;
const PHOTO_HEIGHT = 112;

/** Compact cards that scroll from edge to edge; the parent must have the screen gutter. */
export function ActivityRail({ activities }: { activities: ActivityCard[] }) {
  return (
    <FlatList
      horizontal
      data={activities}
      renderItem={({ item }) => <ActivityRailCard activity={item} />}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    />
  );
}

function ActivityRailCard({ activity }: { activity: ActivityCard }) {
  const openActivity = useOpenActivity();
  const { price, distance, accessibilityLabel } = describeActivity(activity);
  const isWide = useIsNarrowForText();

  return (
    <View style={isWide ? styles.wideCard : styles.card}>
      <Touchable aria-label={accessibilityLabel} onPress={() => openActivity(activity)}>
        <View style={styles.photoFrame}>
          <Photo url={activity.photoUrl} style={styles.photo} />
          <View style={styles.fit}>
            <FitPill fit={activity.fit} />
          </View>
        </View>
        <Text variant="label" weight="semibold" numberOfLines={isWide ? 2 : 1}>
          {activity.title}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color="textSecondary" style={styles.summary}>
            {joinDetails(price, distance)}
          </Text>
          <Rating average={activity.ratingAvg} count={activity.ratingCount} compact />
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton activity={activity} size={32} />
      </View>
    </View>
  );
}

export function ActivityRailSkeleton() {
  return (
    <SkeletonGroup style={[styles.rail, styles.railContent, styles.skeleton]}>
      {[0, 1, 2].map((cardIndex) => (
        <View key={cardIndex} style={[styles.card, styles.skeletonCard]}>
          <Skeleton height={PHOTO_HEIGHT} radius={radii.photo} />
          <Skeleton width="75%" height={14} />
          <Skeleton width="50%" height={10} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  railContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: CARD_WIDTH },
  wideCard: { width: 1.6 * CARD_WIDTH },
  photoFrame: { marginBottom: spacing.sm },
  photo: { height: PHOTO_HEIGHT },
  fit: { position: 'absolute', left: 6, right: 6, bottom: 6 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  summary: { flex: 1 },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  skeletonCard: { gap: spacing.sm },
});
