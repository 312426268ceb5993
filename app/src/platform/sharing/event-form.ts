import type { CalendarEvent } from '@tresse/contract/calendar/schemas';
// The module's newer API asks for access to the calendar before it opens this same form.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** A phone's share sheet does not offer its calendar for an event's file. */
export const hasEventForm = (): boolean => true;

/** Opens the system's form for a new event. False without a calendar app, or the right to use it. */
export async function openEventForm(event: CalendarEvent): Promise<boolean> {
  const { title, startAt: startDate, endAt: endDate, location, notes } = event;
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  try {
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;
    await createEventInCalendarAsync({
      title,
      startDate,
      endDate,
      location: location ?? '',
      notes,
    });
    return true;
  } catch {
    return false;
  }
}
