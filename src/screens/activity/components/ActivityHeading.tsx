import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { FitPill } from '../../../components/activity/FitPill';
import { Rating } from '../../../components/Rating';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { categoryDetails } from '../../../utils/activityLabels';
import { describeMismatch, summarizeFit } from '../../../utils/fit';
import { joinDetails } from '../../../utils/text';

interface ActivityHeadingProps {
  activity: ActivityCard;
}

export function ActivityHeading({ activity }: ActivityHeadingProps) {
  const { title, category, ratingAvg, ratingCount, distanceKm, fit } = activity;
  const mismatches = fit?.children.map(describeMismatch).filter(Boolean) ?? [];

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={styles.details}>
        <Rating average={ratingAvg} count={ratingCount} />
        <Text variant="label" color="textSecondary">
          {ratingCount > 0 && '· '}
          {joinDetails(
            categoryDetails[category].label,
            distanceKm !== null && formatDistance(distanceKm),
          )}
        </Text>
      </View>
      {summarizeFit(fit)?.isMatch && (
        <View style={styles.fit}>
          <FitPill fit={fit} />
        </View>
      )}
      {mismatches.length > 0 && fit?.suitsPregnancy === false && (
        <Text variant="label" color="textSecondary">
          {mismatches.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  fit: { paddingTop: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
