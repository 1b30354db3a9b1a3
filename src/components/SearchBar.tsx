import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';

interface SearchBarProps extends PropsWithChildren {
  onPressFilters: () => void;
  filterCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pill with a filter button, around a button or a text input. */
export function SearchBar({ onPressFilters, filterCount, style, children }: SearchBarProps) {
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
}));
