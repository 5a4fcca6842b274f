import { z } from 'zod';

export const id = z.uuid();
export const text = z.string();
export const flag = z.boolean();
export const integer = z.int();
export const cents = z.int();
export const day = z.iso.date();
export const month = z.string().regex(/^\d{4}-\d\d$/);
export const timeOfDay = z.string().regex(/^\d\d:\d\d$/);
export const instant = z.iso.datetime({ offset: true });
export const party = z.enum(['renter', 'owner']);

export const POINT = { lat: z.number(), lng: z.number() };
export const DATE_RANGE = { startDate: day, endDate: day };
export const RATING = { ratingAvg: z.number().nullable(), ratingCount: integer };

/** An object that the OpenAPI document describes once, as the component `name`. */
export const defineComponent = (name, shape) => z.strictObject(shape).meta({ id: name });

export const definePage = (itemSchema, extraShape) =>
  z.strictObject({ items: z.array(itemSchema), nextCursor: text.nullable(), ...extraShape });

export const defineKeyEnum = (table) => z.enum(Object.keys(table));

export const makeNullable = (shape) =>
  Object.fromEntries(Object.entries(shape).map(([name, schema]) => [name, schema.nullable()]));

export const photoSchema = defineComponent('Photo', {
  id,
  url: text,
  cardUrl: text,
  thumbUrl: text,
});
export const sizedPhotoSchema = photoSchema.extend({ width: integer, height: integer });
