import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { ActionBar } from '../../../components/ActionBar';
import { Button, type ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { spacing } from '../../../theme';
import { formatAvailability } from '../../../utils/availability';
import { formatPrice } from '../../../utils/price';
import { useOpenDirections } from '../directions';
import { preventBreaksInTimes } from '../../../utils/text';

interface PriceBarProps {
  activity: ActivityCard;
  listingUrl?: string | null;
  isBookable?: boolean;
  /** The session that Book starts with; by default the next one. */
  sessionId?: string | null;
}

interface PriceSummaryProps extends PropsWithChildren {
  activity: ActivityCard;
  isNextDate: boolean;
  isFullWidth: boolean;
}

export function PriceBar(props: PriceBarProps) {
  const action = useMainAction(props);

  return (
    <ActionBar style={styles.bar}>
      <PriceSummary activity={props.activity} isNextDate={!props.sessionId} isFullWidth={!action}>
        {action?.disabled && (
          <Text variant="caption" weight="medium" color="warning" maxFontSizeMultiplier={1.5}>
            Connect to book
          </Text>
        )}
      </PriceSummary>
      {action && <Button {...action} style={styles.button} />}
    </ActionBar>
  );
}

function useMainAction({
  activity,
  listingUrl,
  isBookable,
  sessionId,
}: PriceBarProps): ButtonProps | undefined {
  const openUrl = useOpenUrl();
  const openDirections = useOpenDirections();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const { kind } = activity.availability;

  if (isBookable && (kind === 'session' || kind === 'fullyBooked')) {
    const params = { activityId: activity.id, sessionId: sessionId ?? undefined };
    return {
      label: kind === 'session' ? 'Book' : 'Join waitlist',
      disabled: !isOnline,
      onPress: () => requireSignIn({ name: 'Booking', params }),
    };
  }
  if (listingUrl) {
    return { label: 'View listing', onPress: () => openUrl(listingUrl) };
  }
  if (kind === 'openNow' || kind === 'opensLater') {
    return { label: 'Get directions', onPress: () => openDirections(activity) };
  }
  return undefined;
}

function PriceSummary({ activity, isNextDate, isFullWidth, children }: PriceSummaryProps) {
  const { priceCents, currency, availability } = activity;

  return (
    <View accessible style={[styles.summary, isFullWidth && styles.fullWidthSummary]}>
      <Text variant="heading" maxFontSizeMultiplier={1.5}>
        {formatPrice(priceCents, currency)}
        {priceCents > 0 && (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {' per ticket'}
          </Text>
        )}
      </Text>
      <Text
        variant={isFullWidth ? 'label' : 'caption'}
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
      >
        {isNextDate && availability.kind === 'session' && 'Next: '}
        {preventBreaksInTimes(formatAvailability(availability))}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  fullWidthSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  button: { minWidth: '42%', maxWidth: '55%', paddingHorizontal: spacing.md },
});
