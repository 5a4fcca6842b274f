import ASKS from '../examples/managingAListing.js';

export default {
  slug: 'managing-a-listing',
  title: 'Your calendar and listing',
  summary: 'Block dates, edit, pause or delete.',
  passages: [
    {
      id: 'block-dates',
      heading: 'How do I block dates?',
      text: 'On the Host tab, open the trailer’s Calendar. Block or free single days, a range, or one weekday for months ahead. Tap blocked days in the list under the month to add a private note. Booked days can’t be freed without cancelling their trip. One trip can start on the day that another ends, so block a day if you want a gap.',
      asks: ASKS.blockDates,
    },
    {
      id: 'edit-listing',
      heading: 'How do I change my price or rules?',
      text: 'Tap Edit on the listing and go straight to any part, including its week and month prices. Changes apply to new requests. Existing bookings keep the prices, rules, times and address that they were made with, while pickup notes stay current on open trips.',
      asks: ASKS.editListing,
    },
    {
      id: 'pause-listing',
      heading: 'How do I pause or delete a listing?',
      text: 'Pause hides it from search and keeps its trips, until you tap Resume. Delete is permanent and declines any open requests. You can’t delete a listing while one of its trips is accepted or under way.',
      asks: ASKS.pauseListing,
    },
    {
      id: 'ad-and-sign',
      heading: 'How do I advertise my trailer?',
      text: 'Tap Edit on a live listing, then Ad and sign. Copy the ready ad into Craigslist, Facebook Marketplace or Nextdoor, or print a sign with a QR code for the trailer. Both lead to its page, where anyone can book without the app.',
      asks: ASKS.adAndSign,
    },
  ],
};
