import { Column, Notice } from '../ui';
import { TripRows } from './TripRows';

/** A note about some of a trailer's trips, with those trips. Nothing if there are none. */
export function TripsNotice({ trips, tone = 'brand', title, message, children }) {
  if (!trips.length) return null;
  return (
    <Column gap="sm" aria-live="polite">
      <Notice tone={tone} title={title} message={message} />
      <TripRows trips={trips} />
      {children}
    </Column>
  );
}
