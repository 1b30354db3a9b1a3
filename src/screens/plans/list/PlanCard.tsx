import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { PlanSummary } from '../../../api';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, radii, spacing } from '../../../theme';
import { toIsoDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { AvatarStack } from '../AvatarStack';
import { formatPlanDate } from '../describePlan';

interface PlanCardProps {
  plan: PlanSummary;
}

const COVER_SIZE = 96;

export function PlanCard({ plan }: PlanCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowForText();
  const isUpcoming = plan.date !== null && plan.date >= toIsoDate(new Date());
  const date = formatPlanDate(plan.date);
  const ideaCount = formatCount(plan.itemCount, 'idea');
  const memberCount = formatCount(plan.members.length, 'member');

  return (
    <Touchable
      aria-label={`${plan.title}, ${date}, ${memberCount}, ${ideaCount}`}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    >
      <Card padding={spacing.md} style={styles.card}>
        {!isNarrow && <PlanCover photoUrl={plan.coverPhotoUrl} />}
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color={isUpcoming ? 'primary' : 'textMuted'}>
            {date}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {plan.title}
          </Text>
          <View style={styles.members}>
            <AvatarStack users={plan.members} size={24} surfaceColor="card" />
            <Text variant="caption" color="textSecondary">
              {joinDetails(memberCount, ideaCount)}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

function PlanCover({ photoUrl }: { photoUrl: string | null }) {
  const styles = useStyles();

  return photoUrl ? (
    <Photo url={photoUrl} style={styles.cover} />
  ) : (
    <View style={[styles.cover, styles.placeholder]}>
      <Icon name="calendar-heart" size={36} color="onPrimaryTint" />
    </View>
  );
}

export function PlanCardsSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {Array.from({ length: 3 }, (_, cardIndex) => (
        <Card key={cardIndex} padding={spacing.md} style={styles.card}>
          <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.photo} />
          <View style={styles.skeletonLines}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="80%" />
            <Skeleton width="60%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.photo },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, gap: spacing.xs },
  skeletonLines: { flex: 1, gap: spacing.md },
  members: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
