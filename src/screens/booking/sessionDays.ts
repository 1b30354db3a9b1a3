import type { SessionSummary } from '../../api';
import { getVenueDate } from '../../utils/venueTime';

export interface SessionDay {
  /** The venue's date, as "2027-03-23". */
  date: string;
  sessions: SessionSummary[];
}

/** `sessions` must be in order of their start. */
export function groupSessionsByDay(sessions: SessionSummary[]): SessionDay[] {
  const days: SessionDay[] = [];
  for (const session of sessions) {
    const date = getVenueDate(session.startsAt);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.sessions.push(session);
    } else {
      days.push({ date, sessions: [session] });
    }
  }
  return days;
}

/** The first session with a free seat, or else the first session. */
export function findDefaultSession(sessions: SessionSummary[]): SessionSummary | undefined {
  return sessions.find(({ seatsLeft }) => seatsLeft > 0) ?? sessions[0];
}
