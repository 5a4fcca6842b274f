import ASKS from '../examples/listingATrailer.js';
import { figures } from '../figures.js';

export default {
  slug: 'listing-a-trailer',
  title: 'Listing your trailer',
  summary: 'It’s free, and takes a few minutes.',
  passages: [
    {
      id: 'list',
      heading: 'How do I list my trailer?',
      text: 'Start from the Host tab. It’s free, you can list as many trailers as you have, and your draft is saved as you go.',
      steps: [
        'Verify your ID, if you haven’t yet.',
        'Choose the type, and enter its size, capacity and hitch.',
        `Add up to ${figures.listingPhotos}, a title and a description.`,
        'Set the pickup area, price, rules and blocked dates.',
        'Check the preview and publish.',
      ],
      asks: ASKS.list,
    },
    {
      id: 'listing-cost',
      heading: 'What does listing cost?',
      text: `Nothing. There’s no setup fee, monthly fee or commission. You get the whole rent of every trip, and the renter pays a ${figures.serviceFee} service fee on top. That fee, coverage and tax are why their total is more than your payout. Renters have no membership fee either.`,
      asks: ASKS.listingCost,
    },
    {
      id: 'set-price',
      heading: 'What should I charge?',
      text: `That’s up to you, from ${figures.lowestDayPrice} to ${figures.highestDayPrice} a day. The price step shows what trailers of the same type rent for near you, and what you’d earn from a typical trip.`,
      asks: ASKS.setPrice,
    },
    {
      id: 'publish',
      heading: 'Why can’t I publish, or renters see my listing?',
      text: 'Publishing needs a verified ID and a complete listing, with no contact details or offers to pay outside Towfolk in its text. Tap Publish to see what’s missing. A listing is hidden while it’s a draft, paused or taken down, while your account is suspended, and after a name change until your ID is verified again. The Host tab says which, and what to do.',
      asks: ASKS.publish,
    },
    {
      id: 'listing-city',
      heading: 'Which city and state does my listing show?',
      text: 'The city that you chose under Pickup area, or else the town nearest your pin. To correct it, edit Pickup area and enter your city. Beside a state line, we ask which side the trailer is on before you publish, because the state decides its tax. The map shows the middle of a ZIP code, never your address.',
      asks: ASKS.listingCity,
    },
    {
      id: 'what-to-list',
      heading: 'Which trailers can I list?',
      text: 'Any roadworthy trailer of yours in the US: utility, enclosed, car hauler, dump, flatbed, equipment, gooseneck, motorcycle, boat, horse or snowmobile. Choose Other for anything else. Listing doesn’t ask for its age or title; keeping it legal for the road is up to you.',
      asks: ASKS.whatToList,
    },
    {
      id: 'listing-specs',
      heading: 'Where do I find my trailer’s figures?',
      text: 'The maker’s plate, usually at the front left, has the GVWR and often the empty weight; capacity is the difference. The ball size is stamped on the coupler. If the plate is gone, ask the maker with the VIN, or weigh the trailer at a truck scale. Only capacity, length and hitch are required, so leave out a figure rather than guess.',
      asks: ASKS.listingSpecs,
    },
    {
      id: 'more-bookings',
      heading: 'How do I get more requests?',
      text: 'Search shows the nearest trailers that match a renter’s dates and filters, and nobody can pay for a better position. These help:',
      points: [
        'Clear photos of every side',
        'Every spec filled in, since renters filter by them',
        'A price close to those nearby, and a short minimum',
        'An open calendar and quick answers',
      ],
      asks: ASKS.moreBookings,
    },
  ],
};
