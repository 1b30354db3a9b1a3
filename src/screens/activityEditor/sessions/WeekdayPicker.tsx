import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { getWeekdayName, listWeekdays } from '../form/weekdays';

interface WeekdayPickerProps {
  selectedWeekdays: number[];
  onToggle: (weekday: number) => void;
}

/** In a narrower window, seven touch targets do not fit in the card. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

export function WeekdayPicker({ selectedWeekdays, onToggle }: WeekdayPickerProps) {
  const styles = useStyles();
  const isWrapped = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;

  return (
    <View style={[styles.row, isWrapped && styles.wrappedRow]}>
      {listWeekdays().map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={[styles.target, isWrapped && styles.wrappedTarget]}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {getWeekdayName(weekday)[0]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    paddingBottom: spacing.md,
  },
  wrappedRow: { flexWrap: 'wrap', rowGap: spacing.sm },
  target: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wrappedTarget: { flexGrow: 0, flexBasis: '25%' },
  circle: {
    width: '88%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  selected: { backgroundColor: colors.primary },
}));
