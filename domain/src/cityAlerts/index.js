import { z } from 'zod';
import { textField } from '../input/index.js';
import { MAX_PLACE_TEXT } from '../places/index.js';

/** A trailer this close to a city's center counts as that city's, for its alerts and its web page. */
export const CITY_RADIUS_MI = 50;
export const MAX_CITY_ALERTS = 10;

/** `city` is a label such as "Boise, ID". */
export const cityAlertSchema = z.object({
  city: textField({ max: MAX_PLACE_TEXT, required: 'Name the city, like Boise, ID.' }),
});
