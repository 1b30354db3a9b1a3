import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';

export const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) {
    return 'star';
  }
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.row}>
      {RATINGS.map((position) => (
        <Icon key={position} name={getStarIcon(rating - position + 1)} size={15} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
