import { useNavigation } from '@react-navigation/native';
import { MAX_TICKET_PHOTOS, troubleReportSchema } from '@towfolk/domain/support';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useDraftBackup } from '../../hooks/useDraftBackup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { findExactPosition } from '../../services/location';
import { pickPhotos } from '../../services/pickPhotos';
import { getUrgentTicketLane, queueUrgentTicket } from '../../services/roadTrouble';
import { useMessageDraft } from '../../stores/messageDrafts';

export function useUrgentTicketForm(booking, kind) {
  const navigation = useNavigation();
  const draftId = getUrgentTicketLane(booking.id);
  const [draft] = useMessageDraft(draftId);
  const [photos, setPhotos] = useState([]);
  const [position, setPosition] = useState(null);
  const form = useSchemaForm(troubleReportSchema, {
    defaultValues: { kind, text: draft },
    save: (report) => queueUrgentTicket(booking, { ...report, position, pickedPhotos: photos }),
    onSuccess() {
      allowLeaving();
      navigation.popTo('Trouble', { bookingId: booking.id });
    },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const allowLeaving = useLeaveGuard(text.length > 0 || photos.length > 0);
  useDraftBackup(draftId, text);

  return {
    ...{ form, photos, position },
    canAddPhotos: photos.length < MAX_TICKET_PHOTOS,
    photoPicking: useAction(() => pickPhotos({ limit: MAX_TICKET_PHOTOS - photos.length }), {
      onSuccess: (pickedPhotos) => setPhotos((current) => [...current, ...pickedPhotos]),
    }),
    removePhoto: (photo) => setPhotos((current) => current.filter((other) => other !== photo)),
    positionReading: useAction(findExactPosition, { onSuccess: setPosition }),
    removePosition: () => setPosition(null),
  };
}
