import { dayField } from '@towfolk/domain/input';
import { LISTING_FIELDS, newListingIdField } from '@towfolk/domain/listings';
import { z } from 'zod';

export const quoteQuerySchema = z.object({
  startDate: dayField,
  endDate: dayField,
  coverageTier: LISTING_FIELDS.minCoverageTier.optional(),
});

export const duplicateSchema = z
  .object({ id: newListingIdField.optional() }, 'Send the copy’s id as a JSON object, or no body.')
  .default({});
