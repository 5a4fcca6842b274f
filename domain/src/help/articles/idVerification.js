export default {
  slug: 'id-verification',
  title: 'Verifying your ID',
  summary: 'Why we ask, and how to get approved.',
  passages: [
    {
      heading: 'Why do I have to verify my ID?',
      text: 'Trailers change hands between strangers, so every renter and owner is checked before booking or listing. Only our support team can see your ID photos, and each look is logged. Other members see just a badge.',
      asks: [
        'is it safe to upload my license',
        'who sees my ID',
        'can I rent without verification',
        'why do you want a selfie',
        'are renters verified',
        'do you run background checks',
        'why is booking locked',
      ],
    },
    {
      heading: 'How do I get verified?',
      text: 'In Profile, open ID verification. Photograph the front of a driver’s license, state ID or passport, then take a selfie. A person on our team compares them, seven days a week, and we notify you of the result.',
      asks: [
        'what documents do you accept',
        'can I use a passport',
        'how long does verification take',
        'my ID is still pending',
        'upload my driver’s license',
        'identity check',
      ],
    },
    {
      heading: 'Why was my ID rejected?',
      text: 'The reason shows under ID verification in Profile. It’s usually glare, blur, a cut-off corner, an expired ID, or a name that differs from your account’s. Fix that and send new photos right away.',
      asks: [
        'verification failed',
        'my license was denied',
        'it won’t accept my ID photo or selfie',
        'resubmit my ID',
        'my license is expired',
      ],
    },
  ],
};
