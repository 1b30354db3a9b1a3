import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityCard as Activity } from '../../api';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { radii, sizes, spacing } from '../../theme';
import { joinDetails, preventBreaksInTimes, preventLineBreaks } from '../../utils/text';
import { Card } from '../Card';
import { Photo } from '../Photo';
import { Rating } from '../Rating';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AmenityIcons } from './AmenityIcons';
import { describeActivity } from './describeActivity';
import { FitPill } from './FitPill';
import { SaveButton } from './SaveButton';

interface ActivityCardProps {
  activity: Activity;
  /** Over the photo's top left corner; by default the fit. */
  badge?: ReactNode;
  /** A control over the photo's top right corner; by default the heart. */
  action?: ReactNode;
}

const PHOTO_HEIGHT = 168;

export function ActivityCard({ activity, badge, action }: ActivityCardProps) {
  const openActivity = useOpenActivity();
  const { availability, distance, ages, setting, price, accessibilityLabel } =
    describeActivity(activity);
  const isStacked = useIsNarrowForText();

  return (
    <Card padding={spacing.sm}>
      <Touchable aria-label={accessibilityLabel} onPress={() => openActivity(activity)}>
        <Photo url={activity.photoUrl} style={styles.photo} />
        <View style={styles.details}>
          <View style={!isStacked && styles.row}>
            <Text variant="subheading" numberOfLines={2} style={!isStacked && styles.title}>
              {activity.title}
            </Text>
            <Rating average={activity.ratingAvg} count={activity.ratingCount} />
          </View>
          <Text variant="label" color="textSecondary">
            <Text variant="label" weight="medium">
              {preventBreaksInTimes(availability)}
            </Text>
            {distance && ` · ${preventLineBreaks(distance)}`}
          </Text>
          <View style={styles.row}>
            <View style={styles.facts}>
              <Text variant="label" color="textSecondary">
                {joinDetails(ages, setting)}
              </Text>
              <AmenityIcons amenities={activity.amenities} />
            </View>
            <Text weight="semibold">{price}</Text>
          </View>
        </View>
      </Touchable>
      {/* Siblings of the Touchable: a screen reader cannot reach a control nested in another. */}
      {/* The card's label already includes the fit. */}
      <View aria-hidden={!badge} style={styles.badge}>
        {badge ?? <FitPill fit={activity.fit} />}
      </View>
      <View style={styles.action}>
        {action ?? <SaveButton activity={activity} size={sizes.chip} />}
      </View>
    </Card>
  );
}

export function ActivityCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} padding={spacing.sm}>
          <Skeleton height={PHOTO_HEIGHT} radius={radii.photo} />
          <View style={[styles.details, styles.skeletonLines]}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="45%" />
            <Skeleton width="80%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  details: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xl,
    left: spacing.xl,
    right: 64,
    pointerEvents: 'none',
  },
  action: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  skeletonLines: { gap: spacing.md },
});
