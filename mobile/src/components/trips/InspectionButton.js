import { useNavigation } from '@react-navigation/native';
import { dayIn } from '@towfolk/domain/dates';
import { isBeforePickupDay } from '@towfolk/domain/inspections';
import { useHandover } from '../../hooks/useHandover';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui';

const VERBS = { blank: 'Start', draft: 'Continue', refused: 'Fix', toConfirm: 'Review' };

/** From the return day it opens the return, unless the pickup still needs the viewer. */
export function InspectionButton({ booking, kind: dueKind, compact }) {
  const navigation = useNavigation();
  const now = useNow();
  const isViewerDone = !VERBS[useHandover(booking, dueKind).stage];
  const kind = isViewerDone && dayIn(now, booking.timeZone) >= booking.endDate ? 'return' : dueKind;
  const { stage } = useHandover(booking, kind);
  const verb = VERBS[stage];
  const awaitsRenter = booking.selfService && booking.role === 'owner' && stage === 'blank';
  const isEarly = isBeforePickupDay(booking, now);
  return (
    <Button
      title={`${verb ?? 'View'} ${kind} inspection`}
      icon="camera"
      compact={compact}
      kind={verb && !isEarly && !awaitsRenter ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Inspection', { bookingId: booking.id, kind })}
    />
  );
}
