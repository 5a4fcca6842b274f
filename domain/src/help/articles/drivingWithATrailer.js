export default {
  slug: 'driving-with-a-trailer',
  title: 'Driving with a trailer',
  summary: 'Speed, sway, hills and backing up.',
  passages: [
    {
      heading: 'How should I drive while towing?',
      text: 'Slower, and with more room. Many trailer tires are rated for 65 mph, and some states set a lower limit for towing.',
      points: [
        'Double your following distance and brake early.',
        'Swing wide, because the trailer cuts corners.',
        'Shift down on long descents instead of riding the brakes.',
        'Check the coupler, straps and tires at every stop.',
      ],
      asks: [
        'how fast can I go',
        'speed limit with a trailer',
        'tips for a first time tower',
        'I have never towed before',
        'towing in mountains, wind or ice',
        'how do I take turns',
        'safety advice for beginners',
      ],
    },
    {
      heading: 'What do I do if the trailer sways?',
      text: 'Ease off the gas and hold the wheel straight. Don’t speed up or brake hard. If you have a brake controller, apply the trailer’s brakes alone. Then stop somewhere safe and move weight forward.',
      asks: [
        'the trailer is swaying side to side',
        'it wobbles or whips at speed',
        'the trailer is bouncing and shaking',
        'how do I stop sway',
      ],
    },
    {
      heading: 'How do I back up?',
      text: 'Put one hand at the bottom of the wheel, and move it the way that you want the trailer to go. Creep, steer a little at a time, and use a spotter. If it starts to fold, pull forward and begin again.',
      asks: [
        'how to reverse with a trailer',
        'backing into a driveway',
        'avoid jackknifing',
        'how do I park it',
        'back down a boat ramp',
      ],
    },
  ],
};
