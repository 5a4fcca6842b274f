import { formatDayRange, formatFacts } from '@towfolk/domain/format';
import { statusLabel } from '@towfolk/domain/trips';
import { TONES } from '../../theme';

/** A conversation's trip in one line, with the color of its state. */
export function describeTrip({ trip, role }) {
  const { label, tone } = statusLabel({ ...trip, role });
  const dates = formatDayRange(trip.startDate, trip.endDate);
  return { text: formatFacts([label, dates]), color: TONES[tone].text };
}
