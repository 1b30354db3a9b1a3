import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

/** Opens the system's event editor, in which the user saves or discards `event`. */
export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  await createEventInCalendarAsync(event);
}
