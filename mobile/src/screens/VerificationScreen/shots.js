export const SCREEN_TITLE = 'ID verification';

/** The two photos, in the order that they are taken. */
export const SHOTS = [
  {
    key: 'front',
    name: 'Front of your ID',
    title: 'The front of your ID',
    instruction: 'Photograph a driver’s license, state ID or passport that hasn’t expired.',
    question: 'Can you read every word?',
    takeLabel: 'Take photo',
    illustration: 'idCard',
    cameraType: 'back',
    tips: [
      { icon: 'scan-outline', text: 'All four corners in the frame' },
      { icon: 'sunny-outline', text: 'Even light, with no glare' },
      { icon: 'eye-outline', text: 'Name and photo sharp and uncovered' },
    ],
  },
  {
    key: 'selfie',
    name: 'Your selfie',
    title: 'Now take a selfie',
    instruction: 'We compare it with the photo on your ID. It never shows on your profile.',
    question: 'Is your whole face clear?',
    takeLabel: 'Take selfie',
    illustration: 'selfie',
    cameraType: 'front',
    tips: [
      { icon: 'happy-outline', text: 'Just you, facing the camera' },
      { icon: 'glasses-outline', text: 'No hat or sunglasses' },
      { icon: 'sunny-outline', text: 'Light on your face, not behind you' },
    ],
  },
];
