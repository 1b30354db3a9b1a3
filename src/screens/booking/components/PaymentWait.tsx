import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

interface PaymentWaitProps extends PropsWithChildren {
  title: string;
  message: string;
}

export function PaymentWait({ title, message, children }: PaymentWaitProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Screen title="Payment" backButton="close" scrollable>
      <View aria-live="polite" style={styles.status}>
        <View style={styles.circle}>
          <ActivityIndicator size="large" aria-label={title} color={colors.primary} />
        </View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { alignItems: 'center', gap: spacing.sm, paddingTop: 96, paddingBottom: spacing.lg },
  circle: {
    marginBottom: spacing.lg,
    padding: spacing.xxxl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
