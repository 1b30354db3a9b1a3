import { View } from 'react-native';

import type { ActivityCluster } from '../../../api';
import { Text } from '../../../components/Text';
import type { Coordinate, MapMarker } from '../../../services/map/types';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatPrice } from '../../../utils/price';
import { formatCappedNumber, formatResultCount } from '../filterLabels';

interface PinProps {
  label: string;
  isSelected: boolean;
}

export function buildCenterMarker({ lat, lng }: Coordinate): MapMarker {
  return { key: 'center', lat, lng, accessibilityLabel: 'Search center', children: <CenterDot /> };
}

export function buildClusterMarker(
  cluster: ActivityCluster,
  selectedActivityIds: string[],
  onPress: () => void,
): MapMarker {
  const { key, lat, lng, activity, activityIds, isSingleVenue } = cluster;
  const isSelected = activityIds.some((activityId) => selectedActivityIds.includes(activityId));
  const marker = { key, lat, lng, isSelected, onPress };

  if (activity) {
    const price = formatPrice(activity.priceCents, activity.currency);
    return {
      ...marker,
      accessibilityLabel: `Activity, ${price}`,
      children: <PricePin label={price} isSelected={isSelected} />,
    };
  }
  return {
    ...marker,
    accessibilityLabel: `${formatResultCount(cluster)}, ${isSingleVenue ? 'one venue' : 'zoom in'}`,
    children: <ClusterPin label={formatCappedNumber(cluster)} isSelected={isSelected} />,
  };
}

function PricePin({ label, isSelected }: PinProps) {
  const styles = useStyles();

  return (
    <View style={styles.touchArea}>
      <View style={[styles.price, isSelected && styles.selected]}>
        <Text
          variant="label"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

function ClusterPin({ label, isSelected }: PinProps) {
  const styles = useStyles();

  return (
    <View style={styles.touchArea}>
      <View style={[styles.halo, styles.cluster, isSelected && styles.selected]} />
      <View style={[styles.cluster, isSelected && styles.selected]}>
        <Text
          variant="label"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'onInverse'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

function CenterDot() {
  const styles = useStyles();

  return (
    <View style={styles.touchArea}>
      <View style={[styles.halo, styles.selected]} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme, shadow }) => ({
  touchArea: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.18 },
  price: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.inputBorder : colors.chipBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
  cluster: {
    minWidth: sizes.chip,
    minHeight: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onPhoto,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
