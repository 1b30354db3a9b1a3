import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive,
  disabled,
  onPress,
}: ListRowProps) {
  // Large text gets the whole width: no icon, and the value below the title.
  const isNarrow = useIsNarrowForText();
  const content = (
    <>
      {icon && !isNarrow && (
        <Icon name={icon} size={22} color={destructive ? 'error' : 'textSecondary'} />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          weight={subtitle || leading ? 'medium' : 'regular'}
          color={destructive ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {value && isNarrow ? (
          <Text variant="label" color="textMuted">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isNarrow ? (
        <Text variant="label" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && !destructive && <Icon name="chevron-right" size={20} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
});
