import { formatDayRange, formatMonthName } from '@towfolk/domain/format';
import { listBlockedRanges } from '@towfolk/domain/listings';
import { ListRow, RowGroup, Section } from '../../../components/ui';
import { OwnRangeRow } from './OwnRangeRow';

/** The blocked days that touch `month`, each with its note or the calendar that it came from. */
export function BlockedRanges({ listingId, schedule, month }) {
  const ranges = listBlockedRanges(schedule, month);
  if (ranges.length === 0) return null;
  return (
    <Section title={`Blocked in ${formatMonthName(month)}`}>
      <RowGroup>
        {ranges.map((range) => {
          const title = formatDayRange(range.firstDay, range.lastDay);
          return range.reason === 'import' ? (
            <ListRow
              key={range.firstDay}
              icon="sync"
              title={title}
              detail={`From ${range.source}`}
            />
          ) : (
            <OwnRangeRow key={range.firstDay} listingId={listingId} range={range} title={title} />
          );
        })}
      </RowGroup>
    </Section>
  );
}
