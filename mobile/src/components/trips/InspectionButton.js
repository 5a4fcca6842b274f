import { useNavigation } from '@react-navigation/native';
import { isBeforePickupDay } from '@towfolk/domain/inspections';
import { useHandover } from '../../hooks/useHandover';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui';

const VERBS = { blank: 'Start', draft: 'Continue', refused: 'Fix', toConfirm: 'Review' };

export function InspectionButton({ booking, kind, compact }) {
  const navigation = useNavigation();
  const verb = VERBS[useHandover(booking, kind).stage];
  const isEarly = isBeforePickupDay(booking, useNow());
  return (
    <Button
      title={`${verb ?? 'View'} ${kind} inspection`}
      icon="camera"
      compact={compact}
      kind={verb && !isEarly ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Inspection', { bookingId: booking.id, kind })}
    />
  );
}
