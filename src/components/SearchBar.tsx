import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchBarFrameProps extends PropsWithChildren {
  onPressFilters: () => void;
  filterCount?: number;
  style?: StyleProp<ViewStyle>;
}

interface SearchBarProps extends Omit<SearchBarFrameProps, 'children'> {
  /** The current search; without it the bar shows its placeholder. */
  title?: string;
  subtitle?: string;
  onPress: () => void;
}

const PLACEHOLDER = 'Search activities';

/** A search field that acts as a button. */
export function SearchBar({ title, subtitle, onPress, ...frameProps }: SearchBarProps) {
  const styles = useStyles();

  return (
    <SearchBarFrame {...frameProps}>
      <Touchable
        aria-label={[PLACEHOLDER, title, subtitle].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.field}
      >
        <Icon name="magnify" />
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" weight="semibold" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            <Text color="textMuted" numberOfLines={1}>
              {PLACEHOLDER}
            </Text>
          )}
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </SearchBarFrame>
  );
}

/** The pill and its filter button, around a button or a text input. */
export function SearchBarFrame({
  onPressFilters,
  filterCount,
  style,
  children,
}: SearchBarFrameProps) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {children}
      <IconButton
        icon="tune-variant"
        label="Filters"
        variant="tinted"
        size={40}
        badgeCount={filterCount}
        onPress={onPressFilters}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  field: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));
