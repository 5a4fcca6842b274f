import { z } from 'zod';
import { formatMoment } from '../format/index.js';
import { choiceField, textField } from '../input/index.js';

/** What can go wrong on the road, with the safety steps that the Trouble screen and Help share. */
export const TROUBLE_KINDS = {
  flat: {
    label: 'Flat tire',
    steps: [
      'Hold the wheel straight and slow down gently. Don’t brake hard.',
      'Stop on firm, level ground well off the road, with your hazard lights on.',
      'Stay hitched, set the parking brake and chock the wheels on the other side.',
      'Change it only if you’re clear of traffic, and never get under a jacked trailer.',
      'Call the host before any repair, and keep the receipt.',
    ],
  },
  breakdown: {
    label: 'Breakdown',
    steps: [
      'Slow down gently and stop well off the road, with your hazard lights on.',
      'Stay hitched, chock the wheels and wait away from traffic.',
      'Don’t touch a smoking hub. Don’t tow on with bad brakes, lights or a loose coupler.',
      'Call the host before any repair, and keep the receipt.',
    ],
  },
  accident: {
    label: 'Accident',
    steps: [
      'Get out of traffic and turn on your hazard lights.',
      'Trade details with the other driver, and ask for a police report.',
      'Photograph the scene and the trailer.',
      'Call the host and your auto insurer, then talk to support.',
    ],
  },
  theft: {
    label: 'Theft',
    steps: [
      'Don’t chase or confront anyone.',
      'Call the police, give them the plate and VIN, and get a report number.',
      'Call the host, then send support that number.',
    ],
  },
};

export const MAX_TROUBLE_TEXT_LENGTH = 1500;

export const troubleReportSchema = z.object({
  kind: choiceField(Object.keys(TROUBLE_KINDS), 'Choose what happened.'),
  text: textField({ max: MAX_TROUBLE_TEXT_LENGTH }),
});

// A phone that is allowed only approximate location is off by a mile or more.
const MAX_EXACT_METERS = 200;
const SHARED_POSITION = /https:\/\/maps\.google\.com\/\?q=(-?\d{1,2}\.\d{5},-?\d{1,3}\.\d{5})$/;

/** `coordinates` is "lat,lng". */
export const buildMapUrl = (coordinates) => `https://maps.google.com/?q=${coordinates}`;

/** Names the time, since a message that was queued offline may arrive much later. */
export function formatSharedPosition({ lat, lng, accuracyMeters, at }, timeZone) {
  const name = accuracyMeters > MAX_EXACT_METERS ? 'My rough location' : 'My location';
  const url = buildMapUrl(`${lat.toFixed(5)},${lng.toFixed(5)}`);
  return `${name} on ${formatMoment(at, timeZone)}: ${url}`;
}

/** "lat,lng" if `text` ends with a position from formatSharedPosition, or null. */
export const findSharedPosition = (text) => SHARED_POSITION.exec(text)?.[1] ?? null;

/** The ticket request for a trouble report on a Booking. `position` is optional. */
export function buildUrgentTicket(booking, { kind, text, position }) {
  const { label } = TROUBLE_KINDS[kind];
  const paragraphs = [
    `${label}. ${text}`.trim(),
    position && formatSharedPosition(position, booking.timeZone),
  ];
  return {
    bookingId: booking.id,
    isUrgent: true,
    subject: `${label}: ${booking.title}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
