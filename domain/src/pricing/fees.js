// The fees that a host may bill after a return, such as for cleaning.
import { z } from 'zod';
import { centsField, dollarsField, textField } from '../input/index.js';
import { createListNameField, createPriceListField, LIST_PRICE_LIMITS } from './priceList.js';

export const MAX_FEES = 10;

const FEE_PRICE_LIMITS = { ...LIST_PRICE_LIMITS, required: 'Enter the fee’s price.' };

/** The client makes it, and it is unique only within one listing. */
export const feeIdField = textField({ max: 64, required: 'Give the fee’s id.' });

const feeNameField = createListNameField('Say what the fee is for.');

const createFeesField = (priceField) =>
  createPriceListField(
    z.object(
      { id: feeIdField, name: feeNameField, priceCents: priceField },
      { error: 'Give each fee’s id, name and price.' },
    ),
    { noun: 'fee', maxCount: MAX_FEES },
  );

export const feesField = createFeesField(centsField(FEE_PRICE_LIMITS));

/** The editor's side of `feesField`, with prices in dollars. */
export const typedFeesField = createFeesField(dollarsField(FEE_PRICE_LIMITS));
