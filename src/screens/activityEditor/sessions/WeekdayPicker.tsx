import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { getWeekdayName, listWeekdays } from '../form/weekdays';

interface WeekdayPickerProps {
  selectedWeekdays: number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({ selectedWeekdays, onToggle }: WeekdayPickerProps) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {listWeekdays().map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={styles.target}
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
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs, paddingBottom: spacing.md },
  target: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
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
