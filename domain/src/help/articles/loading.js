import { figures } from '../figures.js';

export default {
  slug: 'loading',
  title: 'Loading and tying down',
  summary: 'Balance the weight and keep it there.',
  passages: [
    {
      heading: 'Where should the weight go?',
      illustration: 'balancedLoad',
      text: `Put about 60% of the load ahead of the axles, with heavy things low and centered. On a ball hitch, that leaves 10% to ${figures.ballTongueShare} of the loaded weight on the tongue. A tail-heavy trailer sways. Always load with the trailer hitched and its wheels chocked.`,
      asks: [
        'how do I load a trailer',
        'weight distribution',
        'balance the cargo',
        'where do I put the heaviest items',
        'position the load toward the front or the rear',
        'the back of my truck is sagging',
      ],
    },
    {
      heading: 'How do I tie down a load?',
      text: 'Use ratchet straps or chains on the trailer’s anchor points, never bungee cords. Give anything on wheels at least four, pulling toward the four corners. Their working load limits should add up to at least half of the cargo’s weight. Tarp loose material, and retighten after the first few miles.',
      asks: [
        'how many straps do I need',
        'secure the cargo',
        'keep things from shifting or falling off',
        'tie down an ATV, motorcycle or lawn tractor',
        'chain down equipment with binders',
        'do I need a tarp',
      ],
    },
    {
      heading: 'How do I load a car or a machine?',
      text: 'Line up on firm, level ground, set the parking brake and pin the ramps. With someone guiding you, drive on slowly, heavy end first, and stop once the weight is just ahead of the axles. Set its brake, lower any bucket and tie down all four corners.',
      asks: [
        'drive a vehicle up the ramps',
        'get a skid steer onto the trailer',
        'should the car face forward or backward',
        'how do I use the ramps',
      ],
    },
    {
      heading: 'How much can I load?',
      text: 'No more than the capacity on the listing, which is the weight of the cargo alone, and no more than your vehicle can tow. Dense loads get there long before the trailer looks full: a cubic yard of gravel weighs close to 3,000 lb.',
      asks: [
        'what if I overload it',
        'weight limit of the trailer',
        'how many yards of gravel or dirt can it hold',
        'what does capacity mean',
        'how many pounds can it carry',
      ],
    },
  ],
};
