import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone, formatMonth } from '@towfolk/domain/format';
import { Avatar, Card, Row, Text, Titled } from '../ui';
import { Stars } from './Stars';

const AUTHOR_ROLES = { renter: 'Renter', owner: 'Host' };

/** `lines` shortens the text; `children` sit under it. */
export function ReviewCard({
  review: { author, stars, text, createdAt },
  title = author.name,
  lines,
  children,
}) {
  const month = formatMonth(dayIn(createdAt, getDeviceTimeZone()));
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar person={author} size={40} />
        <Titled title={title} detail={`${AUTHOR_ROLES[author.role]} · ${month}`} />
      </Row>
      <Stars value={stars} />
      {text ? <Text numberOfLines={lines}>{text}</Text> : null}
      {children}
    </Card>
  );
}
