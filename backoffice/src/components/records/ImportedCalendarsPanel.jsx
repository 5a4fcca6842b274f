import { Stack } from '@mantine/core';
import { formatShortDay } from '@towfolk/domain/format';
import { formatDateAndTime, joinDetails } from '../../utils/format';
import { Facts, Panel } from '../ui';

const getFacts = ({ name, site, syncedAt, days, clashDays, failure }) => ({
  Calendar: joinDetails(name, site !== name && site),
  'Last synced': formatDateAndTime(syncedAt),
  'Days taken': String(days.length),
  'Clashes with a trip': clashDays.map(formatShortDay).join(', '),
  Failing: failure?.message,
});

export function ImportedCalendarsPanel({ imports }) {
  if (imports.length === 0) return null;
  return (
    <Panel title="Imported calendars">
      <Stack gap="lg">
        {imports.map((calendar) => (
          <Facts key={calendar.id} facts={getFacts(calendar)} />
        ))}
      </Stack>
    </Panel>
  );
}
