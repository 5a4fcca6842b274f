import { choiceField, idField, pageQuerySchema } from '@towfolk/domain/input';
import { lookUpField, STAFF_ACTIONS, staffEmailField } from '@towfolk/domain/staff';
import { TICKET_STATUSES } from '@towfolk/domain/support';
import { z } from 'zod';

const listSchema = (filters) => pageQuerySchema.extend(z.object(filters).partial().shape);

export const peopleListSchema = listSchema({ q: lookUpField });

export const listingListSchema = listSchema({ q: lookUpField, ownerId: idField });

export const tripListSchema = listSchema({
  q: lookUpField,
  renterId: idField,
  ownerId: idField,
  listingId: idField,
});

export const reportListSchema = listSchema({ subjectId: idField, listingId: idField });

export const ticketListSchema = listSchema({
  q: lookUpField,
  view: choiceField([...TICKET_STATUSES, 'mine'], 'Ask for waiting, answered, closed or mine.'),
  userId: idField,
  bookingId: idField,
});

export const auditListSchema = listSchema({
  staffEmail: staffEmailField,
  action: choiceField(Object.keys(STAFF_ACTIONS), 'The audit log has no such action.'),
  userId: idField,
  listingId: idField,
  bookingId: idField,
});

export const assignmentSchema = z.object(
  { from: staffEmailField.nullable(), to: staffEmailField.nullable() },
  { error: 'Say who holds the ticket now and who is to hold it.' },
);
