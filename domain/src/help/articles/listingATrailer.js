import { figures } from '../figures.js';

export default {
  slug: 'listing-a-trailer',
  title: 'Listing your trailer',
  summary: 'It’s free, and takes a few minutes.',
  passages: [
    {
      heading: 'How do I list my trailer?',
      text: 'Start from the Host tab. Your draft is saved as you go.',
      steps: [
        'Verify your ID, if you haven’t yet.',
        'Choose the type, and enter its size, capacity and hitch.',
        `Add up to ${figures.listingPhotos}, a title and a description.`,
        'Set the pickup area, price, rules and blocked dates.',
        'Check the preview and publish.',
      ],
      asks: [
        'how do I become a host',
        'rent out my trailer',
        'put my trailer on Towfolk',
        'create a listing',
        'make money with a trailer I own',
        'add a second trailer',
        'post or advertise my trailer',
        'sign up as an owner',
      ],
    },
    {
      heading: 'What does listing cost?',
      text: 'Nothing. There’s no setup fee, monthly fee or commission. You get your whole day price for every day that’s booked, and the renter pays the service fee.',
      asks: [
        'is it free to list',
        'what cut does Towfolk take from owners',
        'host fees',
        'is there a subscription',
        'what percentage do I keep',
      ],
    },
    {
      heading: 'What should I charge?',
      text: `That’s up to you, from ${figures.lowestDayPrice} to ${figures.highestDayPrice} a day. The price step shows what trailers of the same type rent for near you, and what you’d earn from a typical trip.`,
      asks: [
        'how do I price my trailer',
        'how much can I earn',
        'what is my trailer worth per day',
        'suggested rate for my listing',
      ],
    },
    {
      heading: 'Why can’t I publish?',
      text: 'Publishing needs a verified ID and a complete listing. Tap Publish to see what’s missing; each item takes you to its field.',
      asks: [
        'my listing is stuck as a draft',
        'my listing isn’t live',
        'my own trailer doesn’t appear in search',
      ],
    },
  ],
};
