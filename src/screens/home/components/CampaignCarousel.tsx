import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { CampaignBanner as Campaign } from '../../../api';
import { CampaignBanner } from '../../../components/CampaignBanner';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';

const BANNER_GAP = spacing.md;
/** How much narrower a banner is when the next one must show beside it. */
const NEXT_BANNER_INSET = BANNER_GAP;

export function CampaignCarousel({ campaigns }: { campaigns: Campaign[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasSeveral = campaigns.length > 1;
  const bannerWidth =
    useWindowDimensions().width - 2 * spacing.gutter - (hasSeveral ? NEXT_BANNER_INSET : 0);
  const pageWidth = bannerWidth + BANNER_GAP;
  const pagePosition = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    pagePosition.set(event.contentOffset.x / pageWidth);
  });

  return (
    <Animated.ScrollView
      horizontal
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {campaigns.map((campaign) => (
        <Touchable
          key={campaign.id}
          aria-label={campaign.title}
          onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
          style={{ width: bannerWidth }}
        >
          <CampaignBanner campaign={campaign}>
            {hasSeveral && (
              <View style={styles.dots}>
                {campaigns.map(({ id }, pageIndex) => (
                  <PageDot key={id} pageIndex={pageIndex} pagePosition={pagePosition} />
                ))}
              </View>
            )}
          </CampaignBanner>
        </Touchable>
      ))}
    </Animated.ScrollView>
  );
}

function PageDot({
  pageIndex,
  pagePosition,
}: {
  pageIndex: number;
  pagePosition: SharedValue<number>;
}) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const pageDistance = Math.min(1, Math.abs(pagePosition.get() - pageIndex));
    return {
      width: interpolate(pageDistance, [0, 1], [16, 6]),
      opacity: interpolate(pageDistance, [0, 1], [1, 0.5]),
    };
  });

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  carousel: { marginHorizontal: -spacing.gutter, marginTop: spacing.xs },
  content: { gap: BANNER_GAP, paddingHorizontal: spacing.gutter },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onPhoto },
}));
