export default {
  slug: 'accidents-and-breakdowns',
  title: 'Accidents and breakdowns',
  summary: 'What to do when something goes wrong on the road.',
  passages: [
    {
      heading: 'What do I do after an accident?',
      text: 'People first. If anyone is hurt or the road is blocked, call 911.',
      steps: [
        'Get out of traffic and turn on your hazard lights.',
        'Trade details with the other driver, and ask for a police report.',
        'Photograph the scene and the trailer.',
        'Call the owner and your auto insurer, then talk to support.',
      ],
      asks: [
        'I was in a crash',
        'another car hit me while towing',
        'I got in a wreck with the trailer',
        'the trailer flipped or rolled over',
        'someone is injured',
        'emergency',
        'collision on the road',
      ],
    },
    {
      heading: 'What if I get a flat or break down?',
      text: 'Slow down gently, pull well off the road and stay hitched, with the wheels chocked. Call the owner before any repair, and keep the receipt. Towfolk has no roadside service, so ask whether your own plan covers a trailer.',
      asks: [
        'flat tire or blowout',
        'do you have roadside assistance',
        'I’m stranded on the side of the road',
        'a wheel bearing is smoking',
        'the brakes locked up',
        'is there a spare tire',
        'the trailer broke down on the interstate',
        'I need a tow truck',
      ],
    },
    {
      heading: 'What if the trailer is stolen during my trip?',
      text: 'Call the police and get a report number, then tell the owner and talk to support. To make it unlikely, use a coupler lock and park where it’s lit.',
      asks: [
        'someone took the trailer I rented',
        'theft',
        'the trailer is gone from where I parked it',
      ],
    },
  ],
};
