import { Badge } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { listingStatusLabel } from '@towfolk/domain/listings';
import { statusLabel } from '@towfolk/domain/trips';
import { listingQuery } from '../../api/listings';

const Labeled = ({ label, tone }) => <Badge color={tone}>{label}</Badge>;

/** A badge for a `status`, from `{ status: [label, tone] }`. */
function badgeFor(states) {
  return function StatusBadge({ status }) {
    const [label, tone] = states[status];
    return <Labeled label={label} tone={tone} />;
  };
}

export const IdBadge = badgeFor({
  none: ['No ID yet', 'neutral'],
  pending: ['ID pending', 'waiting'],
  verified: ['ID verified', 'good'],
  rejected: ['ID rejected', 'bad'],
});

export const TicketBadge = badgeFor({
  waiting: ['Waiting', 'waiting'],
  answered: ['Answered', 'good'],
  closed: ['Closed', 'neutral'],
});

export const UrgentBadge = ({ ticket }) => ticket.isUrgent && <Badge color="bad">Urgent</Badge>;

export const ClaimBadge = badgeFor({
  awaiting_answer: ['Awaiting answer', 'waiting'],
  in_review: ['Ready to decide', 'brand'],
  decided: ['Decided', 'good'],
  withdrawn: ['Withdrawn', 'neutral'],
});

export const OperationBadge = badgeFor({
  pending: ['Pending', 'waiting'],
  succeeded: ['Done', 'good'],
  failed: ['Failed', 'bad'],
  abandoned: ['No answer', 'neutral'],
});

export const ListingBadge = ({ listing }) => <Labeled {...listingStatusLabel(listing)} />;

/** For a report or a ticket, whose brief listing has no `unbookableReason`. */
export function FetchedListingBadge({ listingId }) {
  const { data: listing } = useQuery(listingQuery(listingId));
  return listing ? <ListingBadge listing={listing} /> : null;
}

export const TripBadge = ({ trip }) => <Labeled {...statusLabel(trip)} />;

export function StandingBadge({ person }) {
  if (person.deleted) return <Badge color="neutral">Deleted</Badge>;
  if (person.suspended) return <Badge color="bad">Suspended</Badge>;
  return <IdBadge status={person.idStatus} />;
}

export const ReportBadge = ({ report }) =>
  report.resolvedAt ? <Badge color="neutral">Closed</Badge> : <Badge color="waiting">Open</Badge>;
