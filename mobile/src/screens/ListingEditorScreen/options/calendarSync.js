import { summarizeImports } from '@towfolk/domain/calendars';

export const calendarSync = {
  group: 'management',
  rank: 10,
  name: 'Calendar sync',
  icon: 'sync-outline',
  route: 'CalendarSync',
  summarize: ({ schedule }) => summarizeImports(schedule.imports),
};
