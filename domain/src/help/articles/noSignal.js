export default {
  slug: 'no-signal',
  title: 'Using Towfolk without signal',
  summary: 'What works offline, and what waits.',
  passages: [
    {
      heading: 'What works when I’m offline?',
      text: 'Trips, addresses, phone numbers and conversations that you’ve opened stay readable, and so does all of Help. Open your trip once before you head out. Booking, accepting and cancelling need a connection.',
      asks: [
        'does the app work without internet',
        'there is no reception where I’m going',
        'no wifi or data',
        'bad signal in a rural area',
        'airplane mode',
        'it says I’m offline',
        'no bars out in the country',
        'no phone service',
      ],
    },
    {
      heading: 'Can I do an inspection with no signal?',
      text: 'Yes. Take the photos and confirm as usual. Everything is kept on your phone, even if the app closes, and is sent when Towfolk is open and back online. If you both record one, they’re joined and you each confirm the result.',
      asks: [
        'my photos won’t upload',
        'will I lose my pictures if the connection drops',
        'the upload is stuck',
      ],
    },
    {
      heading: 'Why hasn’t my message been sent?',
      text: 'It’s queued until your phone reaches Towfolk, and then it goes out once and in order. If something can’t be sent at all, the app says why and lets you fix or discard it.',
      asks: [
        'my messages aren’t sending',
        'what does queued mean',
        'it says waiting to send',
        'my text didn’t go through or get delivered',
      ],
    },
  ],
};
