import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CampaignBanner as Campaign } from '../api';
import { createStyles, radii, spacing, useTheme } from '../theme';
import { formatDate } from '../utils/dates';
import { formatCount } from '../utils/text';
import { Photo } from './Photo';
import { Text } from './Text';

interface CampaignBannerProps extends PropsWithChildren {
  campaign: Pick<Campaign, 'title' | 'imageUrl' | 'endsOn' | 'activityCount'>;
}

export const CAMPAIGN_BANNER_HEIGHT = 156;

/** A campaign's picture with its title; the children go in the bottom left corner. */
export function CampaignBanner({ campaign, children }: CampaignBannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.banner}>
      <Photo url={campaign.imageUrl} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.photoScrim, colors.transparent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="heading"
          color="onPhoto"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {campaign.title}
        </Text>
        <Text variant="label" weight="medium" color="onPhoto" maxFontSizeMultiplier={1.3}>
          {formatCount(campaign.activityCount, 'idea')} until{' '}
          {formatDate(campaign.endsOn, 'MMM\u00A0d')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: CAMPAIGN_BANNER_HEIGHT,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.photoScrim,
  },
  texts: { width: '52%', gap: spacing.xs },
}));
