export default {
  slug: 'can-i-tow-it',
  title: 'Can I tow it?',
  summary: 'Match a trailer to your vehicle’s ratings.',
  passages: [
    {
      heading: 'How do I know if my vehicle can tow a trailer?',
      illustration: 'towVehicle',
      text: 'Add your tow vehicle in Profile, and each trailer’s page checks its weight, hitch, plug and brakes against it. The trailer’s empty weight plus your load must be within your tow rating. The check is advice, and a missing figure shows as unknown.',
      asks: [
        'can my truck pull it',
        'can I tow with an SUV, minivan or car',
        'is it too heavy for my vehicle',
        'how much weight can I tow',
        'what does Fits my vehicle do',
        'is a half ton pickup enough to handle it',
        'tow check',
      ],
    },
    {
      heading: 'Where do I find my ratings?',
      text: 'The tow rating is in your owner’s manual or the maker’s towing guide, and on some trucks it’s on the driver’s door jamb. The hitch’s own label gives its limits for trailer and tongue weight. The lowest figure is the one that counts.',
      asks: [
        'what is my towing capacity',
        'what do GVWR and payload mean',
        'max tongue weight rating',
        'what is tongue weight',
      ],
    },
    {
      heading: 'Which hitch and plug do I need?',
      text: 'The hitch must match the listing exactly, since a coupler can jump off a ball that’s too small. The size is stamped on top of the ball. A 7-way socket can run a 4-flat or 5-flat plug through an adapter.',
      asks: [
        'what size ball do I need',
        'will a 2 inch ball work',
        '4 pin or 7 pin connector',
        'do I need a wiring adapter',
        'I don’t have a hitch or receiver',
        'gooseneck, fifth wheel, pintle or bumper pull',
      ],
    },
    {
      heading: 'Do I need a brake controller?',
      text: 'For electric brakes, yes, along with a 7-way plug. Surge brakes work by themselves and need no controller. Each listing says which kind it has.',
      asks: [
        'electric or surge brakes',
        'are trailer brakes required',
        'my truck has no controller',
      ],
    },
  ],
};
