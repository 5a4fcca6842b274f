import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { LoadedScreen, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useClaim } from '../../hooks/useClaim';
import { useClaimForm } from '../../hooks/useClaimForm';
import { AnswerForm } from './components/AnswerForm';
import { ClaimPage } from './components/ClaimPage';
import { ReportForm } from './components/ReportForm';

const WHILE_LOADING = { title: 'Claim', skeleton: [60, 130, 200] };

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

function ClaimPages({ booking, claimQuery, onAskSupport }) {
  const { claim, offerPause } = claimQuery.data;
  const claimForm = useClaimForm(booking, claim);
  const page = { booking, claim, offerPause };
  if (claim?.actions.includes('answer')) return <AnswerForm {...page} {...claimForm} />;
  if (claim) return <ClaimPage {...page} />;
  // The trip can hear of its claim a moment before the claim itself arrives.
  if (booking.status === 'disputed')
    return <LoadedScreen query={{ ...claimQuery, data: undefined }} {...WHILE_LOADING} />;
  if (booking.actions.includes('claim') || claimForm.hasInput)
    return <ReportForm booking={booking} onAskSupport={onAskSupport} {...claimForm} />;
  return <NothingToClaim onAskSupport={onAskSupport} />;
}

export function ClaimScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const tripQuery = useBooking(bookingId);
  const claimQuery = useClaim(bookingId);
  const onAskSupport = () => navigation.navigate('ContactSupport', { bookingId });
  return (
    <LoadedScreen query={tripQuery} {...WHILE_LOADING}>
      {(booking) => (
        <LoadedScreen query={claimQuery} {...WHILE_LOADING}>
          {() => <ClaimPages key={bookingId} {...{ booking, claimQuery, onAskSupport }} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
