import { formatMoment } from '@towfolk/domain/format';
import { PhotoGrid } from '../../components/photos/PhotoRow';
import { ChecklistsPanel } from './ChecklistsPanel';
import { InspectionLogPanel } from './InspectionLogPanel';
import { PhotoPairsPanel } from './PhotoPairsPanel';

const wasChanged = ({ revisions, addenda }) => revisions.length > 1 || addenda.length > 0;

export function InspectionPanels({ trip }) {
  const inspections = Object.values(trip.inspections);
  const hasPhotos = inspections.some(({ photos }) => photos.length > 0);
  return (
    <>
      {hasPhotos && <PhotoPairsPanel inspections={trip.inspections} />}
      {inspections.length > 0 && <ChecklistsPanel trip={trip} />}
      {inspections.filter(wasChanged).map((inspection) => (
        <InspectionLogPanel
          key={inspection.id}
          title={`Changes to the ${inspection.kind} inspection`}
          {...{ trip, inspection }}
        />
      ))}
      {trip.setAsideInspections.map((inspection) => (
        <InspectionLogPanel
          key={inspection.id}
          title={`Return set aside on ${formatMoment(inspection.setAsideAt, trip.timeZone)}`}
          note="The host said that it isn’t back"
          {...{ trip, inspection }}
        >
          <PhotoGrid title="Set-aside return" photos={inspection.photos} />
        </InspectionLogPanel>
      ))}
    </>
  );
}
