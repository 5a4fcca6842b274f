import { dayField } from '@towfolk/domain/input';
import { LISTING_FIELDS, newListingIdField } from '@towfolk/domain/listings';
import { OPTION_FIELDS, SLOT_FIELDS } from '@towfolk/domain/trips';
import { z } from 'zod';

export const quoteQuerySchema = z.object({
  startDate: dayField,
  endDate: dayField,
  ...SLOT_FIELDS,
  ...OPTION_FIELDS,
  coverageTier: LISTING_FIELDS.minCoverageTier.optional(),
});

export const duplicateSchema = z
  .object({ id: newListingIdField.optional() }, 'Send the copy’s id as a JSON object, or no body.')
  .default({});

export const fleetHoursSchema = z.object(
  {
    handoverHours: LISTING_FIELDS.handoverHours,
    handoverTime: LISTING_FIELDS.handoverTime.optional(),
  },
  'Send the hours as a JSON object.',
);
