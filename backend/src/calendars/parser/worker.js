import workerpool from 'workerpool';
import { parseCalendar } from './parseCalendar.js';

workerpool.worker({ parseCalendar });
