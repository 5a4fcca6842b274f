import ASKS from '../examples/changingDates.js';
import { figures } from '../figures.js';

export default {
  slug: 'changing-dates',
  title: 'Changing or extending your dates',
  summary: 'What to do when your plans move.',
  passages: [
    {
      id: 'change-dates',
      heading: 'Can I change the dates of a trip?',
      text: `Yes, until the pickup. On your trip, tap More, then “Change dates or times”. You see the difference at the rates you booked, and pay it or get it back only if the host agrees, within ${figures.responseTime}. Until then, your trip stands as booked, and you can withdraw the change. Coverage and extras move with the trip. If you ask within ${figures.freeCancelTime} of pickup and cancel later, the host keeps half the rent. To change a request or switch trailers, cancel and book again.`,
      asks: ASKS.changeDates,
    },
    {
      id: 'extend',
      heading: 'Can I keep the trailer longer?',
      text: `Yes, if nobody has it next. Tap Extend on your trip and pick the extra days, at the rates you booked. Your coverage carries on. With instant book they’re yours at once, unless you’re already past due. Otherwise the host has ${figures.responseTime} to agree, and you’re charged only then. Until they do, your return time stands.`,
      asks: ASKS.extend,
    },
    {
      id: 'answer-change',
      heading: 'How do I answer a renter’s change?',
      text: `Open it from “Needs you now”, the conversation or the notification. You see the new times and what you earn, then accept or decline within ${figures.responseTime}. Accepting moves your calendar and payout, and declines any request for the same days. Otherwise the trip stays as booked.`,
      isForHosts: true,
      asks: ASKS.answerChange,
    },
    {
      id: 'early-return',
      heading: 'Can I bring it back early?',
      text: 'Yes, if the host can meet you. Do the return inspection as usual. Once you’ve picked it up, days that you don’t use aren’t refunded. Before then, you can ask the host to shorten the trip, and get the difference back.',
      asks: ASKS.earlyReturn,
    },
  ],
};
