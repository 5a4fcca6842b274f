import { INSPECTION_KINDS, INSPECTION_NAMES } from '@towfolk/domain/inspections';
import { LoadedScreen, Pending, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useHandover } from '../../hooks/useHandover';
import { LeftoverDraft } from './components/LeftoverDraft';
import { SetAsideNotice } from './components/NotReturned';
import { Recorder } from './components/Recorder';
import { Report } from './components/Report';

const SKELETON = [60, 280, 220];
const EDITING_STAGES = ['blank', 'draft', 'addendum'];

function whyClosed({ status }, kind) {
  if (status === 'requested') return 'The pickup inspection opens once the host accepts.';
  if (status === 'accepted') return 'The return inspection opens once the pickup is recorded.';
  return `This trip has no ${kind} inspection.`;
}

function Inspection({ booking, kind, onDone }) {
  const handover = useHandover(booking, kind);
  const { stage, query } = handover;
  if (EDITING_STAGES.includes(stage)) return <Recorder {...{ booking, handover }} />;
  if (stage !== 'closed' && stage !== 'unloaded')
    return <Report {...{ booking, handover, onDone }} />;
  return (
    <Screen title={INSPECTION_NAMES[kind]}>
      <LeftoverDraft booking={booking} handover={handover} />
      <SetAsideNotice booking={booking} handover={handover} />
      {stage === 'unloaded' ? (
        <Pending query={query} skeleton={SKELETON} />
      ) : (
        <EmptyState
          trailer={booking.type}
          title="Nothing to inspect"
          message={whyClosed(booking, kind)}
          action={{ title: 'Go to the trip', onPress: onDone }}
        />
      )}
    </Screen>
  );
}

export function InspectionScreen({ route, navigation }) {
  const { bookingId } = route.params;
  const kind = INSPECTION_KINDS.find((known) => known === route.params.kind) ?? 'pickup';
  const query = useBooking(bookingId);

  function closeScreen() {
    // A claim form below this screen may hold unsent input.
    if (navigation.getState().routes.at(-2)?.name === 'Claim') navigation.goBack();
    else navigation.popTo('Trip', { bookingId });
  }

  return (
    <LoadedScreen title={INSPECTION_NAMES[kind]} query={query} skeleton={SKELETON}>
      {(booking) => (
        <Inspection
          key={`${bookingId}/${kind}`}
          booking={booking}
          kind={kind}
          onDone={closeScreen}
        />
      )}
    </LoadedScreen>
  );
}
