import { View } from 'react-native';

import type { PlanMemberProfile } from '../../../api';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAuth } from '../../../contexts/AuthContext';
import { createStyles, radii, spacing } from '../../../theme';
import { AvatarStack } from '../AvatarStack';
import { describeBookers } from '../describePlan';

interface BookersStripProps {
  bookers: PlanMemberProfile[];
}

export function BookersStrip({ bookers }: BookersStripProps) {
  const styles = useStyles();
  const { userId } = useAuth();

  if (bookers.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <AvatarStack users={bookers} size={22} surfaceColor="successTint" />
      <Text variant="label" weight="medium" color="success" style={styles.text}>
        {describeBookers(bookers, userId)}
      </Text>
      <Icon name="check" size={18} color="success" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.successTint,
  },
  text: { flex: 1 },
}));
