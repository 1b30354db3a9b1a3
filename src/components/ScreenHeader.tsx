import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { BackButton, type BackButtonProps } from './BackButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  backButton?: BackButtonProps['kind'];
  onBack?: () => void;
}

/** A round back or close button, a centred title and optional actions. */
export function ScreenHeader({ title, subtitle, actions, backButton, onBack }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton kind={backButton} onPress={onBack} />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  titles: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
});
