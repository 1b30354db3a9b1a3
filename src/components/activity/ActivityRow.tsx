import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { radii, spacing } from '../../theme';
import { preventBreaksInTimes } from '../../utils/text';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ActivityRowProps {
  title: string;
  photoUrl: string | null | undefined;
  subtitle?: string;
  caption?: string;
  /** Above the title, such as a `StatusPill`. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** A larger photo and a title in the display face. */
  large?: boolean;
  onPress?: () => void;
}

const PHOTO_SIZE = 64;
const LARGE_PHOTO_SIZE = 92;

/** An activity's thumbnail and text, for use inside a card, a sheet or a form. */
export function ActivityRow({
  title,
  photoUrl,
  subtitle,
  caption,
  badge,
  trailing,
  large,
  onPress,
}: ActivityRowProps) {
  // Large text gets the whole width: no photo, and no limit on the title's lines.
  const isNarrow = useIsNarrowForText();
  const content = (
    <>
      {!isNarrow && (
        <View>
          <Photo url={photoUrl} style={large ? styles.largePhoto : styles.photo} />
          {photoUrl === null && (
            <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
              <Icon name="image-outline" color="textMuted" />
            </View>
          )}
        </View>
      )}
      <View style={styles.texts}>
        {badge}
        <Text
          variant={large ? 'subheading' : 'body'}
          weight={large ? undefined : 'semibold'}
          numberOfLines={isNarrow ? undefined : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {preventBreaksInTimes(subtitle)}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.row, styles.content]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {trailing}
    </View>
  );
}

export function ActivityRowsSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} radius={radii.photo} />
          <View style={styles.skeletonLines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  largePhoto: { width: LARGE_PHOTO_SIZE, height: LARGE_PHOTO_SIZE },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
