import ASKS from '../examples/idVerification.js';

export default {
  slug: 'id-verification',
  title: 'Verifying your ID',
  summary: 'Why we ask, and how to get approved.',
  passages: [
    {
      id: 'why-verify',
      heading: 'Why do I have to verify my ID?',
      text: 'Trailers change hands between strangers, so every renter and host must pass an ID check, once, before booking or listing: a photo of an ID and a selfie, sent from Profile. It confirms identity and age, and isn’t a background, driving record or credit check. Only our support team can see the photos, and each look is logged.',
      covers: ['verify'],
      asks: ASKS.whyVerify,
    },
    {
      id: 'verify',
      heading: 'How do I get verified?',
      text: 'In Profile, open ID verification. Photograph the front of a driver’s license, state ID or passport, then take a selfie. A person on our team compares them, seven days a week, soonest pickup first, and we notify you of the result. If all you have is a temporary or foreign license, ask support first.',
      asks: ASKS.verify,
    },
    {
      id: 'id-rejected',
      heading: 'Why was my ID rejected?',
      text: 'The reason shows under ID verification in Profile. It’s usually glare, blur, a cut-off corner, an expired ID, or a name that differs from your account’s. Fix that and send new photos right away.',
      asks: ASKS.idRejected,
    },
    {
      id: 'id-expiry',
      heading: 'What if my ID expires?',
      text: 'You verify once, and it lasts until your ID’s expiry date or until you change your name. To book a trip that ends after that date, first send a current ID from ID verification in Profile. An expired ID isn’t accepted.',
      asks: ASKS.idExpiry,
    },
  ],
};
