import ASKS from '../examples/calendarSync.js';
import { figures } from '../figures.js';

export default {
  slug: 'calendar-sync',
  title: 'Calendar sync',
  summary: 'List on other sites without double bookings.',
  passages: [
    {
      id: 'import-calendar',
      heading: 'How do I import another site’s calendar?',
      text: `Open the trailer’s Calendar, tap Calendar sync, then Import a calendar, and paste the other site’s iCal link. Its days are blocked here until they leave that calendar. We check every ${figures.calendarSyncInterval}, for up to ${figures.maxCalendarImports} a trailer. You’re free to list a trailer in other places too.`,
      asks: ASKS.importCalendar,
    },
    {
      id: 'export-calendar',
      heading: 'How do I show my Towfolk days on other sites?',
      text: 'In Calendar sync, tap Copy link and paste it where the other site or app imports a calendar. It shows the days booked or blocked here, with no names or notes, and leaves out the days you imported. If the link gets out, tap Reset for a new one.',
      asks: ASKS.exportCalendar,
    },
    {
      id: 'calendar-problems',
      heading: 'What if a calendar stops syncing or clashes?',
      text: 'Calendar sync says why it failed. Its days stay blocked, and instant bookings come as requests until it syncs. If the other site changed its link, import the new one and remove the old. An imported event never cancels a Towfolk trip: we warn you of a possible double booking, so that you can move one of them. If the event is only a copy of that trip, dismiss the warning in the trailer’s Calendar with “isn’t double booked”.',
      asks: ASKS.calendarProblems,
    },
  ],
};
