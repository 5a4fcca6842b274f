export default {
  slug: 'hitching-up',
  title: 'Hitching up',
  summary: 'Connect and disconnect a trailer safely.',
  passages: [
    {
      heading: 'How do I hitch a trailer?',
      text: 'Work on level ground with the trailer’s wheels chocked. For a gooseneck, fifth wheel or pintle, have the owner show you the latch.',
      steps: [
        'Back up until the ball is under the coupler, and set the parking brake.',
        'Lower the coupler all the way onto the ball, then latch and pin it.',
        'Jack it up a little to prove that it’s locked, then stow the jack.',
        'Cross the safety chains under the tongue and hook them on.',
        'Clip on the breakaway cable and plug in the lights.',
        'Pull the chocks, and test the lights and brakes.',
      ],
      asks: [
        'how to hook up',
        'attach the trailer to my vehicle',
        'connect the coupler to the ball',
        'the coupler won’t latch or lock',
        'first time hitching',
      ],
    },
    {
      heading: 'How do the safety chains and breakaway cable go?',
      illustration: 'crossedChains',
      text: 'Cross the chains in an X, so that they’d catch the tongue if it came loose. Leave enough slack to turn, but not enough to drag, and don’t twist them shorter. Clip the breakaway cable to the vehicle itself, never to a chain.',
      asks: [
        'where do the chains attach',
        'the chains are too long and dragging',
        'what is the breakaway wire for',
        'should I cross the chains',
      ],
    },
    {
      heading: 'What if the lights don’t work?',
      text: 'Turn on your headlights, then unplug, wipe the pins and push the plug fully home. If they’re still out, check your vehicle’s towing fuse. Don’t leave until the tail, brake and turn lights all work.',
      asks: [
        'no turn signals or blinkers on the trailer',
        'the brake lights are out',
        'tail lights flicker',
      ],
    },
    {
      heading: 'How do I unhitch?',
      text: 'Unload first, and park on level ground. Chock the wheels on both sides, unplug, open the latch and jack the coupler clear of the ball. Take the chains off last.',
      asks: [
        'unhook or disconnect the trailer',
        'the coupler is stuck on the ball',
        'detach it from my truck',
        'how do I use the jack',
      ],
    },
  ],
};
