import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

/** Opens the system's event editor with `event`. Rejects if the user refuses the permission. */
export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  // On Android and from iOS 17, the editor runs outside the app and needs no permission.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync(event);
}
