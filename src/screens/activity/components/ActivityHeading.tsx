import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { FitPill } from '../../../components/activity/FitPill';
import { Rating } from '../../../components/Rating';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { categoryDetails } from '../../../utils/activityLabels';
import { formatDistance } from '../../../utils/distance';
import { describeMismatch, summarizeFit } from '../../../utils/fit';
import { joinDetails } from '../../../utils/text';

interface ActivityHeadingProps {
  activity: ActivityCard;
}

const MAX_LARGE_TITLE_LENGTH = 40;

export function ActivityHeading({ activity }: ActivityHeadingProps) {
  const { title, category, ratingAvg, ratingCount, distanceKm, fit } = activity;
  const mismatches = fit?.children.map(describeMismatch).filter(Boolean) ?? [];
  const isStacked = useIsNarrowForText();

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <View style={!isStacked && styles.details}>
        <Rating average={ratingAvg} count={ratingCount} />
        <Text variant="label" color="textSecondary">
          {ratingCount > 0 && !isStacked && '· '}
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
