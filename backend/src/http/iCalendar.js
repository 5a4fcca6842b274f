import { StreamableFile } from '@nestjs/common';
import ICAL from 'ical.js';

// ical.js doesn't count a continuation line's leading space toward RFC 5545's 75 octets.
ICAL.foldLength = 74;

const toTime = (dayOrDate) =>
  typeof dayOrDate === 'string'
    ? ICAL.Time.fromDateString(dayOrDate)
    : ICAL.Time.fromJSDate(dayOrDate, true);

function createComponent(name, properties) {
  const component = new ICAL.Component(name);
  for (const [propertyName, entry] of Object.entries(properties)) {
    const [value, parameters = {}] = [entry].flat();
    if (value == null || value === '') continue;
    // ical.js escapes a line feed, but not a carriage return.
    const safeValue = typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value;
    const property = component.addPropertyWithValue(propertyName, safeValue);
    for (const parameter of Object.entries(parameters)) property.setParameter(...parameter);
  }
  return component;
}

/**
 * An iCalendar file. Each event is `{ uid, start, end, summary }` plus any other property by its
 * lowercase name (`description`, `location`, `url`, `sequence`, `status`). `start` and `end` are
 * Dates, or YYYY-MM-DD strings for an all-day event, whose `end` is exclusive.
 * A property with parameters is `[value, parameters]`.
 */
export function formatICalendar({ name, events, now, method = 'PUBLISH' }) {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Towfolk//Calendar//EN',
    calscale: 'GREGORIAN',
    method,
  });
  // An X- property has no type, so ical.js would write its value unescaped.
  if (name) calendar.addPropertyWithValue('x-wr-calname', name.replace(/[\s,;\\]+/g, ' '));
  for (const { start, end, ...properties } of events) {
    const times = { dtstamp: toTime(now), dtstart: toTime(start), dtend: toTime(end) };
    calendar.addSubcomponent(createComponent('vevent', { ...properties, ...times }));
  }
  return `${calendar.toString()}\r\n`;
}

export const createICalendarDownload = (fileName, text) =>
  new StreamableFile(Buffer.from(text), {
    type: 'text/calendar; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
