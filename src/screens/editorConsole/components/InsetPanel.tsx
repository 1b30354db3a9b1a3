import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';

interface FactRowProps {
  label: string;
  value: string;
}

/** A quotation or a group of facts inside a card. */
export function InsetPanel({ children }: PropsWithChildren) {
  const styles = useStyles();

  return <View style={styles.panel}>{children}</View>;
}

export function FactRow({ label, value }: FactRowProps) {
  const styles = useStyles();

  return (
    <View style={styles.fact}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" weight="semibold" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    // The dark theme's `inset` equals its `card`.
    backgroundColor: scheme === 'dark' ? colors.background : colors.inset,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '100%' },
}));
