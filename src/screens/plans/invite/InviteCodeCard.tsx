import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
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
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    resetCode.reset();
  }

  return (
    <View style={styles.card}>
      <Text variant="caption" weight="medium" color="textSecondary">
        Invite code
      </Text>
      <Text weight="semibold" align="center" selectable style={styles.code}>
        {inviteCode}
      </Text>
      <Button
        compact
        variant="link"
        icon="refresh"
        label={isOnline ? 'Reset code' : 'Connect to reset the code'}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Reset the code?"
        message="Links and codes that you’ve sent will stop working. Current members stay in the plan."
        confirmLabel="Reset"
        destructive
        loading={resetCode.isPending}
        error={resetCode.error}
        onConfirm={() => resetCode.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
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
