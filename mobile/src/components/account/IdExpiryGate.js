import { useNavigation } from '@react-navigation/native';
import { formatFullDay } from '@towfolk/domain/format';
import { getSubmissionStatus, isIdValidOn } from '@towfolk/domain/verification';
import { useViewer } from '../../stores/session';
import { Button, Text } from '../ui';

/**
 * Shows its children, a footer's main action, if the person's ID lasts until `stay` ends. Otherwise
 * it offers a new ID, on a screen above this one so that nothing typed here is lost.
 */
export function IdExpiryGate({ listingId, stay, children }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  if (!stay || isIdValidOn(viewer, stay.endDate)) return children;

  const { startDate, endDate } = stay;
  const isPending = getSubmissionStatus(viewer) === 'pending';
  return (
    <>
      <Button
        title={isPending ? 'See your new ID’s status' : 'Add a new ID'}
        onPress={() => navigation.navigate('Verification', { listingId, startDate, endDate })}
      />
      <Text variant="caption" color="muted" center>
        This trip ends after your ID’s expiry date, {formatFullDay(viewer.idExpiresOn)}.
      </Text>
    </>
  );
}
