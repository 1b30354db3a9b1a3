import { View } from 'react-native';

import { ConfirmButton } from '../../../components/ConfirmButton';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useResetInviteCode } from '../../../hooks/usePlanInvites';
import { createStyles, radii, spacing } from '../../../theme';

interface InviteCodeCardProps {
  planId: string;
  inviteCode: string;
}

export function InviteCodeCard({ planId, inviteCode }: InviteCodeCardProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const resetCode = useResetInviteCode(planId);

  return (
    <View style={styles.card}>
      <Text variant="caption" weight="medium" color="textSecondary">
        Invite code
      </Text>
      <Text
        weight="semibold"
        align="center"
        selectable
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      >
        {inviteCode}
      </Text>
      <ConfirmButton
        compact
        variant="link"
        icon="refresh"
        label={isOnline ? 'Reset code' : 'Connect to reset the code'}
        dialog={{
          title: 'Reset the code?',
          message:
            'Links and codes that you’ve sent will stop working. Current members stay in the plan.',
          confirmLabel: 'Reset',
        }}
        mutation={resetCode}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  code: { fontSize: 22, lineHeight: 36, letterSpacing: 1.5 },
}));
