import { Stack, Text } from '@mantine/core';
import { formatMoment } from '@towfolk/domain/format';
import { listRevisionHistory } from '@towfolk/domain/inspections';
import { PhotoGrid } from '../../components/photos/PhotoRow';
import { nameActor } from '../../components/trips/actors';
import { InspectionChanges } from '../../components/trips/InspectionChanges';
import { Panel, Quote } from '../../components/ui';
import { joinDetails } from '../../utils/format';

const Entry = ({ trip, title, entry: { by, at }, children }) => (
  <Stack gap={6}>
    <div>
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed">
        {joinDetails(by && nameActor(trip, by), formatMoment(at, trip.timeZone))}
      </Text>
    </div>
    {children}
  </Stack>
);

/** An inspection's addenda and revisions, newest first. */
export const InspectionLogPanel = ({ trip, inspection, children, ...panel }) => (
  <Panel {...panel}>
    {children}
    {inspection.addenda.toReversed().map((addendum, index) => (
      <Entry key={index} trip={trip} title="Addendum" entry={addendum}>
        {addendum.notes && <Quote>{addendum.notes}</Quote>}
        <InspectionChanges trip={trip} changes={{ checklist: addendum.checklist }} />
        <PhotoGrid title="Addendum" photos={addendum.photos} />
      </Entry>
    ))}
    {listRevisionHistory(inspection).map((entry) => (
      <Entry key={entry.revision} trip={trip} title={`Revision ${entry.revision}`} entry={entry}>
        <InspectionChanges trip={trip} changes={entry.changes} />
      </Entry>
    ))}
  </Panel>
);
