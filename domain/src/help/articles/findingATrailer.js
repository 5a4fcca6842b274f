import ASKS from '../examples/findingATrailer.js';
import { figures } from '../figures.js';

export default {
  slug: 'finding-a-trailer',
  title: 'Finding the right trailer',
  summary: 'Search by place and dates, and match the type to the job.',
  passages: [
    {
      id: 'search',
      heading: 'How do I search for a trailer?',
      text: `On Explore, use your location or type a city or ZIP, then add your dates. Trailers come nearest first, up to ${figures.searchRadius} away. Filters narrow them by type, capacity, length, hitch, price and more, or to those that fit your vehicle. You don’t need an account to look.`,
      asks: ASKS.search,
    },
    {
      id: 'trailer-type',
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
      covers: ['fit'],
      asks: ASKS.trailerType,
    },
    {
      id: 'trailer-terms',
      heading: 'What do the trailer terms mean?',
      text: 'These come up most when you compare trailers:',
      points: [
        'Bumper pull: hitches behind the vehicle, and is the easier start. A gooseneck hitches in a truck’s bed and carries more.',
        'Fifth wheel: a pin that locks into a plate in the bed, where a gooseneck takes a ball. A pintle is a ring on a hook.',
        'Deck-over: the deck is above the wheels, so it’s wider but higher.',
        'Dovetail or tilt: a sloped end or a tipping deck, which suits low cars better than plain ramps.',
        'Tandem: two axles, steadier than one.',
        'Slant or straight load: horses stand at an angle, which saves room, or face forward, which suits big ones.',
        'Bunks or rollers: a boat floats off bunks; rollers help at shallow ramps.',
        'E-track: slotted rails that straps clip into.',
      ],
      asks: ASKS.trailerTerms,
    },
    {
      id: 'no-results',
      heading: 'Why does it say “No trailers match”?',
      text: 'Either a filter is too tight or nothing nearby is free on your dates. Explore says which, and offers the change that finds the nearest trailer. You can also tap Clear filters, or search from the next town. A trailer with a longer minimum rental than your trip is left out too. If your city has no trailers yet, tap Tell me when one is listed.',
      covers: ['city-alert'],
      asks: ASKS.noResults,
    },
    {
      id: 'saved-trailers',
      heading: 'Can I save a trailer for later?',
      text: 'Tap the heart on any trailer. Your list is in Profile, under Saved trailers. Saving doesn’t hold any dates.',
      asks: ASKS.savedTrailers,
    },
    {
      id: 'what-is-offered',
      heading: 'Can I rent a truck or hire a driver?',
      text: 'No. Towfolk is for renting trailers only. You bring the tow vehicle, and do the loading and driving yourself. Some hosts do deliver the empty trailer.',
      asks: ASKS.whatIsOffered,
    },
    {
      id: 'share',
      heading: 'How do I share a trailer?',
      text: 'Tap Share at the top of its page. The link opens in any browser, with no account needed.',
      asks: ASKS.share,
    },
    {
      id: 'city-alert',
      heading: 'Can you tell me when a trailer is listed in my city?',
      text: `Yes. Where a search finds no trailers at all, tap Tell me when one is listed. We notify you once, when one is listed within ${figures.cityRadius}. To cancel, open Profile, then City alerts.`,
      asks: ASKS.cityAlert,
    },
  ],
};
