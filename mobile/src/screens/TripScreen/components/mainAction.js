import { useNavigation } from '@react-navigation/native';
import { INSPECTION_KINDS } from '@towfolk/domain/inspections';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { BillButton, getBillActionTitle } from '../../../components/bills/BillLinks';
import { ChangeAnswerButtons } from '../../../components/changes/ChangeAnswerButtons';
import { canOpenAccessCode, OpenCodeButton } from '../../../components/selfService/AccessCodeCard';
import { InspectionButton } from '../../../components/trips/InspectionButton';
import { RequestAnswerButtons } from '../../../components/trips/RequestAnswerButtons';
import { Button } from '../../../components/ui';

function RentAgainButton({ booking: { status, actions, lossCause, listingId, coverageTier } }) {
  const navigation = useNavigation();
  return status === 'completed' && !lossCause ? (
    <Button
      title="Book it again"
      kind={actions.includes('review') ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('Checkout', { listingId, coverageTier })}
    />
  ) : (
    <Button
      title="Find another trailer"
      onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
    />
  );
}

/** What the footer holds, or null. Claims and reviews have their buttons on their own cards. */
export function getMainAction(booking) {
  const { actions, role, status, openChange } = booking;
  if (actions.includes('decline'))
    return <RequestAnswerButtons booking={booking} compact={false} />;
  if (role === 'owner' && openChange)
    return <ChangeAnswerButtons key={openChange.id} booking={booking} compact={false} />;
  if (getBillActionTitle(booking)) return <BillButton booking={booking} />;
  if (status === 'accepted' && canOpenAccessCode(booking))
    return <OpenCodeButton booking={booking} />;
  const kind = INSPECTION_KINDS.find((handover) => actions.includes(handover));
  if (kind) return <InspectionButton booking={booking} kind={kind} />;
  const isSettled =
    !OPEN_STATUSES.includes(status) && actions.every((action) => action === 'review');
  return role === 'renter' && isSettled ? <RentAgainButton booking={booking} /> : null;
}
