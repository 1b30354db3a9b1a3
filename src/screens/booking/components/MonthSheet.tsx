import { ActivityIndicator } from 'react-native';

import type { SessionSummary } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { PagedQuery } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { LaterDatesError } from '../../activity/components/SessionList';
import type { SessionDay } from '../sessionDays';

interface MonthSheetProps {
  visible: boolean;
  days: SessionDay[];
  selectedDate: string | undefined;
  query: PagedQuery<SessionSummary>;
  /** Receives the month's first day with sessions. */
  onSelect: (day: SessionDay) => void;
  onClose: () => void;
}

function getMonth(isoDate: string | undefined): string | undefined {
  return isoDate?.slice(0, 7);
}

export function MonthSheet({
  visible,
  days,
  selectedDate,
  query,
  onSelect,
  onClose,
}: MonthSheetProps) {
  const { colors } = useTheme();
  const firstDays = days.filter(
    ({ date }, dayIndex) => getMonth(date) !== getMonth(days[dayIndex - 1]?.date),
  );

  return (
    <Sheet visible={visible} title="Choose a month" onClose={onClose}>
      <ChipGroup>
        {firstDays.map((day) => (
          <Chip
            key={day.date}
            label={formatDate(day.date, 'MMMM yyyy')}
            selected={getMonth(day.date) === getMonth(selectedDate)}
            onPress={() => onSelect(day)}
          />
        ))}
        {query.isFetchingNextPage && (
          <ActivityIndicator aria-label="Loading more" color={colors.primary} />
        )}
      </ChipGroup>
      <LaterDatesError query={query} />
    </Sheet>
  );
}
