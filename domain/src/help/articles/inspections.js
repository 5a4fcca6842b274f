import { figures } from '../figures.js';

export default {
  slug: 'inspections',
  title: 'Photo inspections',
  summary: 'The record that protects you both.',
  passages: [
    {
      heading: 'How does an inspection work?',
      text: 'At pickup and again at return, you record the trailer’s condition together. Either of you can start it from the trip.',
      steps: [
        `Take at least ${figures.inspectionPhotos}: front, rear, left and right.`,
        `Add close-ups of any marks, up to ${figures.mostInspectionPhotos} in all.`,
        'Go through the checklist and add notes.',
        'Each of you confirms on your own phone.',
      ],
      asks: [
        'what photos are required',
        'how many pictures of the trailer',
        'how do I do the walkaround',
        'is the inspection mandatory',
        'how do I start the trip or check in',
        'it says photos required',
        'condition checklist',
        'how do I end the trip',
        'document existing scratches before I leave',
      ],
    },
    {
      heading: 'Can I change an inspection?',
      text: 'Until you’ve both confirmed, either of you can add photos or edit the checklist. A change clears earlier confirmations, so nobody agrees to something they haven’t seen. Submitted photos can’t be removed, and once you both confirm, the record is locked.',
      asks: [
        'add more photos to the inspection',
        'delete or retake a blurry inspection picture',
        'why do I have to confirm again',
        'I disagree with the inspection',
        'I forgot to take photos',
      ],
    },
    {
      heading: 'What if the other person doesn’t confirm?',
      text: `The trip moves on only when you both do, so remind them in your thread. If an inspection is still unconfirmed ${figures.stuckTime} after it was due, we open a support ticket, and an agent can confirm for the silent person.`,
      asks: [
        'the owner hasn’t confirmed the inspection',
        'the renter refuses to sign off on the pictures',
        'stuck waiting for confirmation',
        'I returned it but the trip is still active',
      ],
    },
  ],
};
