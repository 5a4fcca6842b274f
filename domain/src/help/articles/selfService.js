import { figures } from '../figures.js';

export default {
  slug: 'self-service',
  title: 'Self-service and access codes',
  summary: 'Picking up and returning while the host is away.',
  passages: [
    {
      id: 'access-code',
      heading: 'How do I get my access code?',
      text: `It opens on your trip ${figures.accessCodeTime} before pickup, once any earlier renter has brought the trailer back. Open it while you have signal, and your phone keeps it until the return. Opening it ends cancelling. If it doesn’t work, call the host: a corrected code shows on your trip.`,
      asks: [
        'what’s the lockbox code',
        'where is my access code',
        'when do I get the code',
        'what is the combination for the lock',
        'the code isn’t showing on my trip',
        'the access code doesn’t work',
        'the lockbox won’t open',
        'will I have the code without signal',
        'how do I unlock the trailer',
        'can I see the code early',
        'it says my code opens later',
        'the host changed the lock code',
        'i need the combo for the coupler lock',
        'can I still cancel after opening the code',
      ],
    },
    {
      id: 'offer-self-service',
      heading: 'How do I offer self-service?',
      text: `Edit your listing, open Self-service, turn it on and enter the code of your lock. Renters then take the inspection photos alone. Their record counts as confirmed if you don’t answer within ${figures.autoConfirmTime} of its arrival or of the handover’s due time, whichever is later. For ${figures.claimTime} after such a return you can still say “It isn’t back”, report damage or send a bill.`,
      asks: [
        'how do I set up a lockbox for my trailer',
        'can renters take my trailer while I’m at work',
        'turn on self-service for my listing',
        'how do I add an access code to my listing',
        'how do I change my lockbox code',
        'I have a day job and can’t meet my renters',
        'who can see the code to my lock',
        'how do I turn self-service off',
        'why was the inspection confirmed automatically',
        'the return was auto confirmed without me',
        'can I host without being home',
        'does a new code reach renters who already booked',
      ],
    },
  ],
};
