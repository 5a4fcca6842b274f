export default {
  slug: 'managing-a-listing',
  title: 'Your calendar and listing',
  summary: 'Block dates, edit, pause or delete.',
  passages: [
    {
      heading: 'How do I block dates?',
      text: 'On the Host tab, open the trailer’s Calendar. Block or free single days, a range, or one weekday for months ahead. Booked days can’t be freed without cancelling their trip.',
      asks: [
        'set my availability',
        'mark days as unavailable',
        'I need my trailer for my own use',
        'I’m going on vacation',
        'only rent on weekends',
        'unblock dates on my calendar',
        'blackout dates',
      ],
    },
    {
      heading: 'How do I change my price or rules?',
      text: 'Tap Edit on the listing and go straight to any part. Changes apply to new requests. Existing bookings keep the price, rules, handover time and address that they were made with.',
      asks: [
        'edit my listing',
        'raise or lower my rate',
        'update my listing’s photos or description',
        'set a minimum number of days',
        'add rules for renters',
        'change my pickup address',
      ],
    },
    {
      heading: 'How do I pause or delete a listing?',
      text: 'Pause hides it from search and keeps its trips, until you tap Resume. Delete is permanent and declines any open requests. You can’t delete a listing while one of its trips is accepted or under way.',
      asks: [
        'hide my trailer temporarily',
        'I sold my trailer',
        'remove my listing',
        'stop renting it out for a while',
        'deactivate or unlist for the season',
        'why can’t I delete my listing',
        'turn my listing back on',
        'take down a listing',
      ],
    },
  ],
};
