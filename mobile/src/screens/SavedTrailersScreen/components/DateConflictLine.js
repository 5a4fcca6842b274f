import { formatDayRange } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { IconLine } from '../../../components/ui';

/** Why a saved trailer can't be booked for the search's `dates`. */
export function DateConflictLine({ trailer: { minDays }, dates }) {
  return (
    <IconLine icon="alert-circle" color="bad">
      {minDays > countTripDays(dates)
        ? `Rents for at least ${minDays} days`
        : `Not available ${formatDayRange(dates.startDate, dates.endDate)}`}
    </IconLine>
  );
}
