import { z } from 'zod';
import { centsField, choiceField, dayField, dollarsField, textField } from '../input/index.js';
import { REMINDER_KIND_IDS, SERVICE_KIND_IDS } from './kinds.js';

export const MAX_SERVICE_DESCRIPTION = 200;
const COST_LIMITS = { min: 0, max: 100_000_00 };

export const reminderKindField = choiceField(
  REMINDER_KIND_IDS,
  'Choose registration, tires or bearings.',
);

/** A null `dueOn` turns the reminder off. */
export const reminderSchema = z.object({ dueOn: dayField.nullable() });

/** An item without `doneOn` is still to do. `nextDueOn` moves the reminder of the item's kind. */
export const serviceItemSchema = z.object({
  kind: choiceField(SERVICE_KIND_IDS, 'Choose the kind of service.'),
  description: textField({ max: MAX_SERVICE_DESCRIPTION }).default(''),
  costCents: centsField(COST_LIMITS),
  doneOn: dayField.nullish(),
  nextDueOn: dayField.nullish(),
});

export const serviceItemFormSchema = serviceItemSchema
  .omit({ nextDueOn: true })
  .extend({
    costCents: dollarsField(COST_LIMITS),
    doneOn: z.string(),
    isDone: z.boolean(),
    remindsAgain: z.boolean(),
  })
  .refine(({ isDone, doneOn }) => !isDone || dayField.safeParse(doneOn).success, {
    path: ['doneOn'],
    error: 'Choose the day it was done.',
  });

export const returnProblemSchema = z.object({
  checkId: textField({ max: 100, required: 'Choose a problem from the return inspection.' }),
});
