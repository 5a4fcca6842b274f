import { describeCalendarEvent } from '@towfolk/domain/trips';
// The newer API's form needs a calendar, and so a permission. This one needs neither.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { exportTripEvent } from './exportTripEvent';

/** Opens the system's new-event form, filled in. The browser's version downloads a file. */
export async function addTripToCalendar(booking) {
  const formNeedsFullAccess = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  if (formNeedsFullAccess) return exportTripEvent(booking);
  const { summary, description, location, start, end } = describeCalendarEvent(booking);
  return createEventInCalendarAsync({
    title: summary,
    notes: description,
    location,
    startDate: start,
    endDate: end,
    timeZone: booking.timeZone,
  }).catch((cause) => {
    throw new Error('Your calendar app didn’t open.', { cause });
  });
}
