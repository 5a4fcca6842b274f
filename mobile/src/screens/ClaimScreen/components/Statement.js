import { formatMoment, formatMoney } from '@towfolk/domain/format';
import { EvidencePhotos } from '../../../components/photos/EvidencePhotos';
import { Card, Section, Text, ValueLine } from '../../../components/ui';

function whose(party, { role, otherPerson }) {
  if (party === 'staff') return 'Support’s';
  return party === role ? 'Your' : `${otherPerson.name}’s`;
}

/** What one side said and showed. `kind` is 'report' or 'answer'. */
export function Statement({ booking, party, kind, text, amountCents, photos, at }) {
  return (
    <Section title={`${whose(party, booking)} ${kind}`} hint={formatMoment(at, booking.timeZone)}>
      <Card>
        <Text selectable>{text}</Text>
        {amountCents != null && <ValueLine label="Estimate" value={formatMoney(amountCents)} />}
        <EvidencePhotos photos={photos} subject={`the ${kind}`} />
      </Card>
    </Section>
  );
}
