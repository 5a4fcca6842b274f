import { figures } from '../figures.js';

export default {
  slug: 'finding-a-trailer',
  title: 'Finding the right trailer',
  summary: 'Search by place and dates, and match the type to the job.',
  passages: [
    {
      heading: 'How do I search for a trailer?',
      text: `On Explore, use your location or type a city or ZIP, then add your dates. Trailers come nearest first, up to ${figures.searchRadius} away. Filters narrow them by type, capacity, length, hitch and price. You don’t need an account to look.`,
      asks: [
        'find trailers in my area',
        'search by zip code or town',
        'how do I use the filters',
        'see trailers on a map',
        'can I browse without signing up',
        'closest trailer to my location',
        'change my search location',
        'what cities or states are you in',
        'location permission or GPS is off',
      ],
    },
    {
      heading: 'Which type of trailer do I need?',
      text: 'Start from what you’re hauling. The guide on Explore does this for you and ends in a search.',
      points: [
        'Furniture and boxes: enclosed, or utility in dry weather',
        'A car or light truck: car hauler',
        'Gravel, dirt or debris: dump',
        'A skid steer or tractor: equipment or gooseneck',
        'Lumber, hay or pallets: flatbed',
        'A mower or ATV: utility',
        'Boats, horses, sleds and bikes each have a type of their own',
      ],
      asks: [
        'what kind of trailer is best for moving furniture',
        'which trailer should I rent to haul a car',
        'what size trailer for an apartment move',
        'what trailer for gravel, mulch or dirt',
        'what types of trailers do you have',
        'I need something to carry a tractor or skid steer',
        'do you have horse, boat or motorcycle trailers',
        'recommend a trailer for my job',
        'looking for an enclosed cargo trailer',
        'flatbed or utility',
      ],
    },
    {
      heading: 'Why does it say “No trailers match”?',
      text: 'Either a filter is too tight or nothing nearby is free on your dates. Tap Clear filters, try other dates, or search from the next town. A trailer with a longer minimum rental than your trip is left out too.',
      asks: [
        'no results in my search',
        'I can’t find any trailers nearby',
        'nothing is available in my area',
        'the list is empty',
        'no trailers are showing for my dates',
      ],
    },
    {
      heading: 'Can I save a trailer for later?',
      text: 'Tap the heart on any trailer. Your list is in Profile, under Saved trailers. Saving doesn’t hold any dates.',
      asks: [
        'where are my favorites',
        'bookmark or wishlist a trailer',
        'find the trailers I liked',
      ],
    },
  ],
};
