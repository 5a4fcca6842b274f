import { formatMoment, formatMoney } from '@towfolk/domain/format';
import { useState } from 'react';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Card, Picture, Row, Section, Tappable, Text, ValueLine } from '../../../components/ui';
import { styles } from '../ClaimScreen.styles';

function whose(party, { role, otherPerson }) {
  if (party === 'staff') return 'Support’s';
  return party === role ? 'Your' : `${otherPerson.name}’s`;
}

/** What one side said and showed. `kind` is 'report' or 'answer'. */
export function Statement({ booking, party, kind, text, amountCents, photos, at }) {
  const [opened, setOpened] = useState(null);
  return (
    <Section title={`${whose(party, booking)} ${kind}`} hint={formatMoment(at, booking.timeZone)}>
      <Card>
        <Text selectable>{text}</Text>
        {amountCents != null && <ValueLine label="Estimate" value={formatMoney(amountCents)} />}
        {photos.length > 0 && (
          <Row wrap gap={null} style={styles.photos}>
            {photos.map((photo, index) => (
              <Tappable
                key={photo.id}
                label={`Open photo ${index + 1} of the ${kind}`}
                onPress={() => setOpened(index)}
                style={styles.photoCell}
              >
                <Picture uri={photo.thumbUrl} style={styles.photo} />
              </Tappable>
            ))}
          </Row>
        )}
      </Card>
      <PhotoViewer photos={photos} index={opened} onClose={() => setOpened(null)} />
    </Section>
  );
}
