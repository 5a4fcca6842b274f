import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { LoadedScreen, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useClaim } from '../../hooks/useClaim';
import { AnswerForm } from './components/AnswerForm';
import { ClaimPage } from './components/ClaimPage';
import { ReportForm } from './components/ReportForm';

const WHILE_LOADING = { title: 'Damage claim', skeleton: [60, 130, 200] };

const NothingToClaim = ({ onAskSupport }) => (
  <Screen title="Damage claim">
    <EmptyState
      illustration="trust"
      title="No claim on this trip"
      message={`Damage can be reported in the ${CLAIM_HOURS} hours after the return. At any other time, support can help.`}
      action={{ title: 'Contact support', kind: 'secondary', onPress: onAskSupport }}
    />
  </Screen>
);

export function ClaimScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const tripQuery = useBooking(bookingId);
  const claimQuery = useClaim(bookingId);

  function pageFor(booking, reply) {
    if (reply.claim) {
      const Page = reply.claim.actions.includes('answer') ? AnswerForm : ClaimPage;
      return <Page booking={booking} {...reply} />;
    }
    if (booking.actions.includes('claim')) return <ReportForm booking={booking} />;
    // The trip can hear of its claim a moment before the claim itself arrives.
    if (booking.status === 'disputed')
      return <LoadedScreen query={{ ...claimQuery, data: undefined }} {...WHILE_LOADING} />;
    return (
      <NothingToClaim onAskSupport={() => navigation.navigate('ContactSupport', { bookingId })} />
    );
  }

  return (
    <LoadedScreen query={tripQuery} {...WHILE_LOADING}>
      {(booking) => (
        <LoadedScreen query={claimQuery} {...WHILE_LOADING}>
          {(reply) => pageFor(booking, reply)}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
