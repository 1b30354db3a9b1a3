import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { createStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const MAX_NARROW_COLUMN_COUNT = 2;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isStacked = useIsNarrowForText() && options.length > MAX_NARROW_COLUMN_COUNT;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked && styles.stackedTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStacked && styles.stackedSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  stackedTrack: { flexWrap: 'wrap', borderRadius: radii.card },
  stackedSegment: { flexBasis: '100%', minHeight: sizes.touchTarget },
  selected: { backgroundColor: colors.raised, boxShadow: shadow },
}));
