import { formatCount, formatMoment } from '@towfolk/domain/format';
import { listRevisionHistory } from '@towfolk/domain/inspections';
import { useState } from 'react';
import { Sheet } from '../../../components/layout';
import { Card, ListRow, RowGroup, Section } from '../../../components/ui';
import { Changes } from './Changes';
import { nameParty } from './nameParty';

const describeRevision = ({ by, at }, booking) =>
  [by && nameParty(by, booking), formatMoment(at, booking.timeZone)].filter(Boolean).join(' · ');

/** The other party's latest change, for a viewer who is asked to confirm it. */
export function LatestChange({ booking, inspection }) {
  const laterRevisions = listRevisionHistory(inspection).slice(0, -1);
  const latest = laterRevisions.find(({ by }) => by !== booking.role);
  if (!latest) return null;
  return (
    <Section title="Latest change" hint={describeRevision(latest, booking)}>
      <Card>
        <Changes booking={booking} changes={latest.changes} />
      </Card>
    </Section>
  );
}

/** A row that opens every revision. A record that was never revised has none. */
export function History({ booking, inspection }) {
  const [isOpen, setIsOpen] = useState(false);
  const history = listRevisionHistory(inspection);
  if (history.length < 2) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="time-outline"
          title="History"
          detail={`Changed ${formatCount(history.length - 1, 'time')}. Every version is kept.`}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title="History">
        {history.map((revision, index) => (
          <Section
            key={revision.revision}
            title={`Version ${history.length - index}`}
            hint={describeRevision(revision, booking)}
          >
            <Changes booking={booking} changes={revision.changes} />
          </Section>
        ))}
      </Sheet>
    </>
  );
}
