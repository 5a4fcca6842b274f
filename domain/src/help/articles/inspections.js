import ASKS from '../examples/inspections.js';
import { figures } from '../figures.js';

export default {
  slug: 'inspections',
  title: 'Photo inspections',
  summary: 'The record that protects you both.',
  passages: [
    {
      id: 'inspection',
      heading: 'How does an inspection work?',
      text: 'At pickup and again at return, you record the trailer’s condition together. Either of you can start it from the trip.',
      steps: [
        `Take at least ${figures.inspectionPhotos}: front, rear, left and right.`,
        `Add close-ups of any marks, up to ${figures.mostInspectionPhotos} in all.`,
        'Go through the checklist and add notes.',
        'Each of you confirms on your own phone.',
      ],
      asks: ASKS.inspection,
    },
    {
      id: 'inspection-change',
      heading: 'Can I see or change an inspection later?',
      text: 'Until you’ve both confirmed, either of you can add photos or edit the notes and checklist. Each change is a new revision that clears earlier confirmations, and History keeps them all. Only the person who marked a problem can clear it. Once you both confirm, the record is locked. You can open it from the trip at any time, and “Add a note or photos” attaches a dated addendum.',
      asks: ASKS.inspectionChange,
    },
    {
      id: 'unconfirmed',
      heading: 'What if the other person doesn’t confirm?',
      text: `The trip moves on only when you both do, so remind them in your thread. If an inspection is still unconfirmed ${figures.stuckTime} after it was due, we open a support ticket, and an agent can confirm for the silent person. With self-service, a host’s silence confirms it after ${figures.autoConfirmTime}. Late days stop counting once your return inspection reaches us, so if you brought it back and the trip says overdue, submit that inspection.`,
      asks: ASKS.unconfirmed,
    },
  ],
};
