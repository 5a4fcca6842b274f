import { textField } from '@towfolk/domain/input';
import { LISTING_FIELDS } from '@towfolk/domain/listings';
import { MAX_PLACE_TEXT, pointSchema } from '@towfolk/domain/places';
import { z } from 'zod';

export const nearestQuerySchema = pointSchema.extend({
  pickedCity: LISTING_FIELDS.pickedCity.optional(),
});

export const placeQuerySchema = z.object({
  q: textField({ max: MAX_PLACE_TEXT, required: 'Type a city or a ZIP code.' }),
});
