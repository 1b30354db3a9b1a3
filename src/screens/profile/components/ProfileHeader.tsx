import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { UserProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useOptionalSearchLocation } from '../../../contexts/SearchLocationContext';
import { MIN_WIDTH_FOR_TITLE_ROW, useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { radii, spacing } from '../../../theme';

interface ProfileHeaderProps {
  user: UserProfile;
}

const AVATAR_SIZE = 64;
const MAX_LARGE_NAME_LENGTH = 14;
const MAX_INLINE_NAME_LENGTH = 20;

export function ProfileHeader({ user: { displayName, avatarUrl } }: ProfileHeaderProps) {
  const navigation = useNavigation();
  const isStacked = useIsNarrowForText() || displayName.length > MAX_INLINE_NAME_LENGTH;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {displayName || avatarUrl ? (
          <Avatar name={displayName} photoUrl={avatarUrl} size={AVATAR_SIZE} />
        ) : (
          <IconCircle icon="account-outline" tone="info" size={AVATAR_SIZE} />
        )}
        <View style={styles.titles}>{!isStacked && <Titles name={displayName} />}</View>
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </View>
      {isStacked && <Titles name={displayName} />}
    </View>
  );
}

function Titles({ name }: { name: string }) {
  const { location, homeLocation } = useOptionalSearchLocation();
  const isSmall =
    useIsNarrowForText(MIN_WIDTH_FOR_TITLE_ROW) || name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <View>
      <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {(homeLocation ?? location)?.label}
      </Text>
      <Text
        role="heading"
        variant={isSmall ? 'heading' : 'title'}
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
      >
        {name || 'Your profile'}
      </Text>
    </View>
  );
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.row}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <Skeleton width="50%" height={28} />
      </View>
      <Skeleton height={68} radius={radii.tile} />
      <Skeleton width="30%" height={24} />
      <Skeleton height={124} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  titles: { flex: 1 },
});
