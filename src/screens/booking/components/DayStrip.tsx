import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import type { SessionDay } from '../sessionDays';

interface DayStripProps {
  days: SessionDay[];
  selectedDate: string | undefined;
  onSelect: (day: SessionDay) => void;
  onEndReached: () => void;
}

interface DayTileProps {
  day: SessionDay;
  selected: boolean;
  width: number;
  onPress: () => void;
}

const TILE_WIDTH = 56;
const MAX_FONT_SCALE = 2;

export function DayStrip({ days, selectedDate, onSelect, onEndReached }: DayStripProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedX = spacing.gutter + selectedIndex * (tileWidth + spacing.sm);
  const centeredOffset = Math.max(0, selectedX - (windowWidth - tileWidth) / 2);

  useEffect(() => {
    // A phone cannot scroll to a tile until the frame after it is laid out.
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollTo({ x: centeredOffset }));
    return () => cancelAnimationFrame(frameId);
  }, [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        if (contentSize.width - contentOffset.x < 2 * windowWidth) {
          onEndReached();
        }
      }}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
          selected={day.date === selectedDate}
          width={tileWidth}
          onPress={() => onSelect(day)}
        />
      ))}
    </ScrollView>
  );
}

function DayTile({ day: { date, sessions }, selected, width, onPress }: DayTileProps) {
  const styles = useStyles();
  const isFull = sessions.every(({ seatsLeft }) => seatsLeft === 0);
  const captionColor = selected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={formatDate(date, 'EEEE, MMMM d') + (isFull ? ', Full' : '')}
      onPress={onPress}
      style={[styles.tile, isFull && styles.full, selected && styles.selected, { width }]}
    >
      <Text variant="caption" color={captionColor}>
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="subheading" color={selected || isFull ? captionColor : 'text'}>
        {formatDate(date, 'd')}
      </Text>
      <Text variant="caption" color={captionColor}>
        {isFull ? 'Full' : formatDate(date, 'MMM')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  full: { backgroundColor: colors.inset },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
