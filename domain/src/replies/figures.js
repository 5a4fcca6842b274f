import { z } from 'zod';
import { SUMMED_FIGURES } from '../figures/index.js';
import { day, defineComponent, definePage, integer, text } from './common.js';

const figuresSchema = defineComponent('Figures', {
  ...Object.fromEntries(SUMMED_FIGURES.map((name) => [name, integer])),
  acceptancePercent: integer.nullable(),
  medianReplyMinutes: integer.nullable(),
});

export const FIGURE_REPLIES = {
  'GET /staff/city-alerts': definePage(z.strictObject({ city: text, userCount: integer })),
  'GET /staff/figures': z.strictObject({
    totals: figuresSchema,
    weeks: z.array(figuresSchema.extend({ weekStart: day })),
  }),
  'GET /staff/figures/cities': definePage(figuresSchema.extend({ city: text })),
};
