import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';

type SectionProps = PropsWithChildren<ComponentProps<typeof SectionHeader>>;

export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.xs },
});
