import ASKS from '../examples/upkeep.js';
import { figures } from '../figures.js';

export default {
  slug: 'upkeep',
  title: 'Upkeep',
  summary: 'Plate and VIN, reminders and the service log.',
  passages: [
    {
      id: 'plate-and-vin',
      heading: 'Who sees a trailer’s plate and VIN?',
      text: 'A host can add the plate, VIN, tire size and the spare’s place under Upkeep. They are never on the listing. A booked renter finds them on the trip until the return, the plate and VIN from the pickup day.',
      asks: ASKS.plateAndVin,
    },
    {
      id: 'upkeep-reminders',
      heading: 'Can Towfolk remind me of upkeep?',
      text: `Yes. On the Host tab, open a trailer’s Upkeep and set a date for its registration, tires or bearings. We tell you ${figures.registrationNotice} before the registration is due, and ${figures.serviceNotice} before the others. Log it as done, and the next date is offered.`,
      asks: ASKS.upkeepReminders,
    },
    {
      id: 'service-log',
      heading: 'How do I track repairs and their costs?',
      text: 'Tap Log a service under Upkeep. Costs show beside that trailer’s earnings and in your yearly statement, and only you see them. A problem marked at a return joins the log with one tap on the return inspection. To charge a renter for damage, report it on the trip.',
      asks: ASKS.serviceLog,
    },
  ],
};
