import ASKS from '../examples/drivingWithATrailer.js';

export default {
  slug: 'driving-with-a-trailer',
  title: 'Driving with a trailer',
  summary: 'Speed, sway, hills and backing up.',
  passages: [
    {
      id: 'driving',
      heading: 'How should I drive while towing?',
      text: 'Slower, and with more room. Many trailer tires are rated for 65 mph, and some states set a lower limit for towing.',
      points: [
        'Double your following distance and brake early.',
        'Swing wide, because the trailer cuts corners.',
        'Shift down on long descents instead of riding the brakes.',
        'Check the coupler, straps and tires at every stop.',
      ],
      asks: ASKS.driving,
    },
    {
      id: 'sway',
      heading: 'What do I do if the trailer sways?',
      text: 'Ease off the gas and hold the wheel straight. Don’t speed up or brake hard. If you have a brake controller, apply the trailer’s brakes alone. Then stop somewhere safe and move weight forward.',
      asks: ASKS.sway,
    },
    {
      id: 'brake-gain',
      heading: 'How do I set a brake controller?',
      text: 'With the trailer loaded, drive at about 20 mph on an empty, level road and squeeze the manual lever. Raise the gain until the wheels almost lock, then lower it a little. Lower it again when the trailer is empty, or if it jerks as you stop.',
      asks: ASKS.brakeGain,
    },
    {
      id: 'reverse',
      heading: 'How do I back up?',
      text: 'Put one hand at the bottom of the wheel, and move it the way that you want the trailer to go. Creep, steer a little at a time, and use a spotter. If it starts to fold, pull forward and begin again.',
      asks: ASKS.reverse,
    },
    {
      id: 'surge-reverse',
      heading: 'How do I back up with surge brakes?',
      text: 'Backing pushes on the coupler, which applies surge brakes. A 5-flat or 7-way socket has a reverse wire that releases them. A 4-flat has none, and an adapter doesn’t add one, so ask the host about the manual lockout, and take it out again before you drive on.',
      asks: ASKS.surgeReverse,
    },
  ],
};
