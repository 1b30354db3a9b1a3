import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { PlanDetail } from '../../../api';
import { LargeTitle } from '../../../components/LargeTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { AvatarStack } from '../AvatarStack';
import { formatPlanDate } from '../describePlan';
import { InviteButton } from '../invite/InviteButton';

interface PlanHeadingProps {
  plan: PlanDetail;
}

export function PlanHeading({ plan }: PlanHeadingProps) {
  const navigation = useNavigation();
  const isStacked = useIsNarrowForText();
  const memberCount = formatCount(plan.members.length, 'member');

  return (
    <View style={styles.heading}>
      <LargeTitle overline={formatPlanDate(plan.date)} title={plan.title} />
      <View style={isStacked ? styles.column : styles.row}>
        <Touchable
          aria-label={memberCount}
          onPress={() => navigation.navigate('PlanMembers', { planId: plan.id })}
          style={[styles.members, !isStacked && styles.fill]}
        >
          <AvatarStack users={plan.members} size={32} surfaceColor="background" />
          <Text variant="label" color="textSecondary">
            {memberCount}
          </Text>
        </Touchable>
        <InviteButton plan={plan} label="Invite" compact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
  members: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
});
