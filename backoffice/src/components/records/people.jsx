import { Avatar } from '@mantine/core';
import { formatPhone } from '@towfolk/domain/accounts';
import { formatFullDay, formatNumber } from '@towfolk/domain/format';
import { formatDate, formatRating } from '../../utils/format';
import { Facts } from '../ui';
import { RecordLink } from './RecordLink';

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

export const PersonFacts = ({ person, more }) => (
  <Facts
    facts={{
      Phone: person.phone && formatPhone(person.phone),
      Joined: formatDate(person.createdAt),
      'ID expires': person.idExpiresOn && formatFullDay(person.idExpiresOn),
      'Completed trips': formatNumber(person.tripCount),
      Rating: formatRating(person),
      ...more,
    }}
  />
);
