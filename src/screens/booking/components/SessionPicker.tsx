import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionSummary } from '../../../api';
import type { PagedQuery } from '../../../components/PagedList';
import { useAutoLoadPages } from '../../../hooks/useAutoLoadPages';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { getPagedItems } from '../../../utils/paging';
import { Section } from '../../activity/components/Section';
import { LaterDatesError, loadLaterSessions } from '../../activity/components/SessionList';
import { SessionTile } from '../../activity/components/SessionTile';
import { findDefaultSession, groupSessionsByDay, type SessionDay } from '../sessionDays';
import { DayStrip } from './DayStrip';
import { MonthSheet } from './MonthSheet';

interface SessionPickerProps {
  query: PagedQuery<SessionSummary>;
  sessionId: string;
  onChange: (sessionId: string) => void;
}

export function SessionPicker({ query, sessionId, onChange }: SessionPickerProps) {
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const days = groupSessionsByDay(getPagedItems(query.data));
  const selectedDay = days.find(({ sessions }) => sessions.some(({ id }) => id === sessionId));
  // The last loaded day may continue on the next page, and the month sheet lists every month.
  useAutoLoadPages(query, isChoosingMonth || !selectedDay || selectedDay === days.at(-1));

  function selectDay(day: SessionDay) {
    setIsChoosingMonth(false);
    onChange(findDefaultSession(day.sessions)?.id ?? sessionId);
  }

  const month = selectedDay ? formatDate(selectedDay.date, 'MMMM') : 'Month';
  return (
    <Section
      title="Pick a session"
      action={{
        label: month,
        icon: 'calendar-month-outline',
        accessibilityLabel: `${month}, choose a month`,
        onPress: () => setIsChoosingMonth(true),
      }}
    >
      <DayStrip
        days={days}
        selectedDate={selectedDay?.date}
        onSelect={selectDay}
        onEndReached={() => loadLaterSessions(query)}
      />
      <View role="radiogroup" aria-label="Time" style={styles.times}>
        {selectedDay?.sessions.map((session) => (
          <SessionTile
            key={session.id}
            session={session}
            selected={session.id === sessionId}
            onPress={() => onChange(session.id)}
          />
        ))}
      </View>
      <LaterDatesError query={query} />
      <MonthSheet
        visible={isChoosingMonth}
        days={days}
        selectedDate={selectedDay?.date}
        query={query}
        onSelect={selectDay}
        onClose={() => setIsChoosingMonth(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
