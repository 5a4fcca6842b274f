import { formatMoment } from '@towfolk/domain/format';
import { Card, Column, Section, Text } from '../../../components/ui';
import { Changes } from './Changes';
import { nameParty } from './nameParty';
import { PhotoThumbnails } from './PhotoThumbnails';

function Addendum({ booking, kind, addendum: { by, at, notes, checklist, photos } }) {
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="caption" color="muted">
          {`${nameParty(by, booking)} · ${at ? formatMoment(at, booking.timeZone) : 'Not sent yet'}`}
        </Text>
        {notes ? <Text selectable>{notes}</Text> : null}
      </Column>
      {Object.keys(checklist).length > 0 && <Changes booking={booking} changes={{ checklist }} />}
      <PhotoThumbnails photos={photos} kind={kind} />
    </Card>
  );
}

export function Addenda({ booking, kind, addenda }) {
  if (addenda.length === 0) return null;
  return (
    <Section title="Added later" hint="An addendum is one person’s word. Support can read it.">
      {addenda.map((addendum, index) => (
        <Addendum key={index} {...{ booking, kind, addendum }} />
      ))}
    </Section>
  );
}
