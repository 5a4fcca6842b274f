import ICAL from 'ical.js';
import { formatICalendar } from './iCalendar.js';

const now = new Date('2027-01-09T12:00Z');
const ALL_DAY_EVENT = { uid: 'a@towfolk', start: '2027-03-10', end: '2027-03-13', summary: 'Trip' };

const formatEvent = (properties, name) =>
  formatICalendar({ name, now, events: [{ ...ALL_DAY_EVENT, ...properties }] });

test('days are written as an all-day event', () => {
  expect(formatEvent()).toContain('DTSTART;VALUE=DATE:20270310\r\nDTEND;VALUE=DATE:20270313\r\n');
});

test('instants are written in UTC', () => {
  const times = { start: new Date('2027-03-10T09:00-06:00'), end: new Date('2027-03-13T15:00Z') };
  expect(formatEvent(times)).toContain('DTSTART:20270310T150000Z\r\nDTEND:20270313T150000Z\r\n');
});

test('text can’t add a property or an event', () => {
  const input = 'a, b; c\\d\rEND:VEVENT\r\nBEGIN:VEVENT';
  const text = formatEvent({ summary: input }, input);
  const [event] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents();
  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
  expect(event.getFirstPropertyValue('summary')).toBe('a, b; c\\d\nEND:VEVENT\nBEGIN:VEVENT');
});

test('lines are folded to 75 octets', () => {
  const lines = formatEvent({ description: `${'a'.repeat(200)}${'🚚'.repeat(50)}` }).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});
