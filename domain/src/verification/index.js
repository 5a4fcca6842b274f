import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../accounts/index.js';
import { dayIn } from '../dates/index.js';
import { dayField, idField, textField } from '../input/index.js';

export const MIN_AGE_YEARS = 18;

// A day ends here last among the states, so no ID counts as expired early.
const EXPIRY_TIME_ZONE = 'Pacific/Honolulu';
const NAME_MESSAGE = 'Give the name that you compared with the ID.';

/** An ID with no recorded expiry date stays valid. */
export const isIdValidOn = ({ idExpiresOn }, day) => !idExpiresOn || day <= idExpiresOn;

export const hasIdExpired = (user, now) => !isIdValidOn(user, dayIn(now, EXPIRY_TIME_ZONE));

/** The state of the ID that a person sent last, whether it is their first or a renewal. */
export const getSubmissionStatus = ({ idStatus, idRenewalStatus = 'none' }) =>
  idRenewalStatus === 'none' ? idStatus : idRenewalStatus;

const photoField = (error) => z.uuid({ error }).toLowerCase();

/** The checkout that a person left to verify their ID. */
export const waitingCheckoutSchema = z
  .object(
    {
      listingId: idField,
      startDate: dayField.nullable().default(null),
      endDate: dayField.nullable().default(null),
    },
    { error: 'Send the trailer, and its dates if they are chosen.' },
  )
  .refine(({ startDate, endDate }) => (startDate ? startDate <= endDate : !endDate), {
    path: ['endDate'],
    error: 'Send both dates in order, or neither.',
  });

export const idSubmissionSchema = z.object(
  {
    frontPhotoId: photoField('Add a photo of the front of your ID.'),
    selfiePhotoId: photoField('Add a selfie.'),
    checkout: waitingCheckoutSchema.optional(),
  },
  { error: 'Add a photo of the front of your ID, and a selfie.' },
);

export const idApprovalSchema = z.object(
  {
    name: textField({ max: MAX_NAME_LENGTH, required: NAME_MESSAGE }),
    expiresOn: dayField.optional(),
    isAdult: z
      .literal(true, { error: `Reject the ID of anyone under ${MIN_AGE_YEARS}.` })
      .optional(),
  },
  { error: NAME_MESSAGE },
);
