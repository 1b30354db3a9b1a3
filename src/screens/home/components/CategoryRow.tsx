import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { allCategories, categoryDetails } from '../../../utils/activityLabels';

export function CategoryRow() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {allCategories.map((category) => {
        const { label, image } = categoryDetails[category];
        return (
          <Touchable
            key={category}
            aria-label={label}
            onPress={() => navigation.navigate('Search', { filters: { category: [category] } })}
            style={styles.category}
          >
            <View style={styles.tile}>
              <Image source={image} accessibilityLabel="" style={styles.image} />
            </View>
            <Text variant="caption" weight="medium" color="textSecondary">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  row: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  rowContent: { gap: 9, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  category: { alignItems: 'center', gap: spacing.xs },
  tile: {
    width: 62,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  image: { width: 38, height: 38 },
}));
