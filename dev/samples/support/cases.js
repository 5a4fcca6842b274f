/** The last applicant's ID is in another name, so there is one to reject. */
export const APPLICANTS = [
  { hoursAgo: 5.2, name: 'Teresa Whitfield', seed: 2 },
  { hoursAgo: 1.4, name: 'Desmond Oyelaran', seed: 31, daysToPickup: 2 },
  { hoursAgo: 0.3, name: 'Skip Larsen', nameOnId: 'Gordon Larsen', seed: 10 },
];

/** `serial` names a sample person. */
export const QUESTIONS = [
  {
    hoursAgo: 30,
    serial: 240,
    subject: 'Can my brother pick the trailer up?',
    text: 'I’m working Saturday morning. Could my brother do the pickup for me?',
    answer:
      'Whoever books has to be at the handover, since you confirm the inspection yourself. He could book it on his own account, though.',
    thanks: 'Makes sense, thanks.',
  },
  {
    hoursAgo: 7,
    serial: 241,
    subject: 'Statement for my taxes',
    text: 'Where can I get a list of everything I earned last year?',
    answer: 'Open the Host tab, then Payouts. The year’s statement there opens in any spreadsheet.',
  },
  {
    hoursAgo: 2.6,
    serial: 242,
    transcript: [
      { from: 'person', text: 'Can I take a trailer into Canada?' },
      {
        from: 'assistant',
        text: 'I don’t have a good answer for that. Our support team can help.',
      },
    ],
    text: 'We’re moving our daughter to Calgary in March. Would the Premium coverage still apply across the border?',
  },
  {
    hoursAgo: 0.6,
    serial: 243,
    subject: 'Listing a trailer that my business owns',
    text: 'Our landscaping company has two dump trailers that sit all winter. They’re titled to the LLC. Can I list them under my own name?',
  },
];

export const CASH_OFFER = {
  hoursAgo: 9,
  serial: 244,
  question: 'Hi! Is this free next Saturday?',
  offer: 'It is. Skip the app and pay me cash, I’ll take $20 off. Text me at 512-555-0177.',
  details: 'They want me to pay cash instead of booking here.',
};

export const WORN_TIRES = {
  hoursAgo: 3,
  serial: 245,
  details:
    'I live down the road from this one. Both tires are worn to the cords, which the photos don’t show.',
};

export const FLAT_TIRE = {
  hoursAgo: 0.1,
  kind: 'flat',
  text: 'The right tire blew on I-35 near Kyle, and the spare is low. A shop wants $140 for a new one, and the host isn’t picking up. Can I go ahead?',
  position: { lat: 29.98911, lng: -97.87013 },
};
