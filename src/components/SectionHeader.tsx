import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { spacing } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  large?: boolean;
  action?: { label: string; onPress: () => void; icon?: IconName; accessibilityLabel?: string };
  trailing?: ReactNode;
}

export function SectionHeader({ title, large, action, trailing }: SectionHeaderProps) {
  const isStacked = useIsNarrowForText();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Text
        role="heading"
        variant={large ? 'heading' : 'subheading'}
        style={!isStacked && styles.title}
      >
        {title}
      </Text>
      {trailing}
      {action && <Button variant="link" compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  // The 44-point touch area must not make the row taller than its title.
  action: { marginVertical: -10 },
});
