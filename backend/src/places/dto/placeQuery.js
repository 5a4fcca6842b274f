import { textField } from '@towfolk/domain/input';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { z } from 'zod';

export const placeQuerySchema = z.object({
  q: textField({ max: MAX_PLACE_TEXT, required: 'Type a city or a ZIP code.' }),
});
