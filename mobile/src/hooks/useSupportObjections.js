import { notReturnedSchema } from '@towfolk/domain/inspections';
import { pickupDenialSchema } from '@towfolk/domain/trips';
import { denyPickup } from '../api/bookings';
import { reportNotReturned } from '../api/inspections';
import { conversationKeys, inspectionKeys } from '../api/keys';
import { TRIP_SUBJECTS } from './useBookings';
import { useSchemaForm } from './useSchemaForm';

export const useNotReturnedForm = (inspectionId, onSent) =>
  useSchemaForm(notReturnedSchema, {
    defaultValues: { text: '' },
    save: (report) => reportNotReturned(inspectionId, report).then(onSent),
    refreshes: [inspectionKeys.subject, ...TRIP_SUBJECTS],
    success: 'Support will answer in your Inbox',
  });

export const usePickupDenialForm = (bookingId, onSent) =>
  useSchemaForm(pickupDenialSchema, {
    defaultValues: { reason: '' },
    save: (denial) => denyPickup(bookingId, denial).then(onSent),
    refreshes: [...TRIP_SUBJECTS, conversationKeys.subject],
    success: 'Sent to support',
  });
