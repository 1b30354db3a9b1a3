import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { RATINGS } from './Stars';

interface RatingInputProps {
  value: number | null;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingInput({ value, error, onChange }: RatingInputProps) {
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map((rating) => {
          const isFilled = rating <= (value ?? 0);
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={formatCount(rating, 'star')}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={40}
                color={isFilled ? 'star' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
      </View>
      {error ? (
        <Text variant="label" color="error" role="alert" aria-live="polite" align="center">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -spacing.sm },
  stars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
