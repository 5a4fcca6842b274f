import { z } from 'zod';
import { choiceField, idField, textField } from '../input/index.js';

export const MAX_REPORT_LENGTH = 1000;
/** Staff can read what a report points to until this long after it is closed. */
export const REPORT_RETENTION_DAYS = 90;

const EITHER = ['person', 'listing'];

/** `about` says what a reason is offered for. */
export const REPORT_REASONS = {
  off_platform: { label: 'Asks to pay outside Towfolk', about: EITHER },
  scam: { label: 'Scam or spam', about: EITHER },
  harassment: { label: 'Harassment or threats', about: ['person'] },
  unsafe: { label: 'The trailer is unsafe', about: ['listing'] },
  inaccurate: { label: 'Wrong photos or details', about: ['listing'] },
  offensive: { label: 'Offensive content', about: EITHER },
  other: { label: 'Something else', about: EITHER },
};

export const reportSchema = z
  .object({
    personId: idField.optional(),
    listingId: idField.optional(),
    conversationId: idField.optional(),
    reason: choiceField(Object.keys(REPORT_REASONS), 'Choose what is wrong.'),
    details: textField({ max: MAX_REPORT_LENGTH }).default(''),
  })
  .refine(({ personId, listingId }) => !personId !== !listingId, {
    error: 'Report either a person or a listing.',
  })
  .refine(({ reason, details }) => reason !== 'other' || details, {
    path: ['details'],
    error: 'Tell us what happened.',
  });
