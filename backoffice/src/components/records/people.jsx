import { Avatar, Badge } from '@mantine/core';
import { formatPhone } from '@towfolk/domain/accounts';
import { formatNumber } from '@towfolk/domain/format';
import { formatDate, formatRating } from '../../utils/format';
import { Facts } from '../ui';
import { RecordLink } from './RecordLink';

export const ID_STATES = {
  none: { label: 'No ID yet', tone: 'neutral' },
  pending: { label: 'ID pending', tone: 'waiting' },
  verified: { label: 'ID verified', tone: 'good' },
  rejected: { label: 'ID rejected', tone: 'bad' },
};

export const PersonAvatar = ({ person, size = 40 }) => (
  <Avatar
    src={person.photoUrl}
    name={person.name}
    alt=""
    color="brand"
    variant="filled"
    size={size}
    aria-hidden
  />
);

export const PersonLink = ({ person, detail = person.email }) => (
  <RecordLink
    to={`/people/${person.id}`}
    picture={<PersonAvatar person={person} />}
    title={person.name}
    detail={detail}
  />
);

export function StandingBadge({ person }) {
  if (person.deleted) return <Badge color="neutral">Deleted</Badge>;
  if (person.suspended) return <Badge color="bad">Suspended</Badge>;
  const { label, tone } = ID_STATES[person.idStatus];
  return <Badge color={tone}>{label}</Badge>;
}

export const PersonFacts = ({ person, more }) => (
  <Facts
    facts={{
      'E-mail': person.email,
      Phone: person.phone && formatPhone(person.phone),
      Joined: formatDate(person.createdAt),
      'Completed trips': formatNumber(person.tripCount),
      Rating: formatRating(person),
      ...more,
    }}
  />
);
