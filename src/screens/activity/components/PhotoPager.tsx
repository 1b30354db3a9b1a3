import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

interface PhotoPagerProps {
  photoUrls: string[];
  /** The card-size copy of the first photo, which is usually cached already. */
  thumbnailUrl?: string;
  width: number;
  height: number;
}

export function PhotoPager({ photoUrls, thumbnailUrl, width, height }: PhotoPagerProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoUrls.length === 0 && (
          <Image
            source={require('../../../../assets/brand/onboarding.jpg')}
            accessibilityLabel=""
            style={{ width, height }}
          />
        )}
        {photoUrls.map((url, photoIndex) => (
          <Touchable
            key={photoIndex}
            aria-label={`Photo ${photoIndex + 1} of ${photoUrls.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, photoIndex })}
          >
            <Photo
              url={url}
              placeholderUrl={photoIndex === 0 ? thumbnailUrl : undefined}
              style={[styles.photo, { width, height }]}
            />
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[colors.photoScrim, colors.transparent]}
        style={[styles.statusBarScrim, { height: insets.top + spacing.xxxl }]}
      />
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
            {pageIndex + 1} / {photoUrls.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { borderRadius: 0 },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.6,
    pointerEvents: 'none',
  },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.card + spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
