import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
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
  const [actionsWidth, setActionsWidth] = useState(0);
  const isNarrow = useIsNarrowForText();

  return (
    <View style={styles.header}>
      <View style={[styles.leading, { flexBasis: actionsWidth }]}>
        <BackButton kind={backButton} onPress={onBack} />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        style={styles.actions}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // As wide as the actions, which centres the title, but the first to shrink for a long one.
  leading: { minWidth: sizes.touchTarget, flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
