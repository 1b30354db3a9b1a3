import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { Rating } from '../../../components/Rating';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { categoryDetails } from '../../../utils/activityLabels';
import { joinDetails } from '../../../utils/text';

interface ActivityHeadingProps {
  activity: ActivityCard;
}

export function ActivityHeading({ activity }: ActivityHeadingProps) {
  const { title, category, ratingAvg, ratingCount, distanceKm } = activity;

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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
