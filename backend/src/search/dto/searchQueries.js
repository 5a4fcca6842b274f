import { idField, pageQuerySchema } from '@towfolk/domain/input';
import { boundsSchema, pointSchema } from '@towfolk/domain/places';
import { searchTypeField, withSearchCriteria } from '@towfolk/domain/search';
import { z } from 'zod';

const pageAtPointSchema = pointSchema.extend(pageQuerySchema.shape);

export const searchQuerySchema = withSearchCriteria(pageAtPointSchema);
export const nearestQuerySchema = withSearchCriteria(
  pageAtPointSchema.extend({
    isPreview: z
      .stringbool('Send true or false.')
      .optional()
      .describe('The person hasn’t asked for this search, so an empty result isn’t counted.'),
  }),
);
export const pinsQuerySchema = withSearchCriteria(boundsSchema);
export const priceHelpQuerySchema = pointSchema.extend({
  type: searchTypeField,
  exceptId: idField.optional(),
});

export const distanceCursorSchema = z.tuple([z.number().min(0).max(2), idField]);
export const priceCursorSchema = z.tuple([z.int32(), idField]);
