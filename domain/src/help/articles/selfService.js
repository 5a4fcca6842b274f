import ASKS from '../examples/selfService.js';
import { figures } from '../figures.js';

export default {
  slug: 'self-service',
  title: 'Self-service and access codes',
  summary: 'Picking up and returning while the host is away.',
  passages: [
    {
      id: 'self-service',
      heading: 'How does self-service pickup work?',
      text: 'You don’t meet the host. Your trip gives you the address and an access code for their lock or lockbox. Photograph all four sides in the pickup inspection, and go. At the return, photograph it again and lock it up.',
      asks: ASKS.selfService,
    },
    {
      id: 'access-code',
      heading: 'How do I get my access code?',
      text: `It opens on your trip ${figures.accessCodeTime} before pickup, once any earlier renter has brought the trailer back. Open it while you have signal, and your phone keeps it until the return. Opening it ends cancelling. If it doesn’t work, call the host: a corrected code shows on your trip.`,
      asks: ASKS.accessCode,
    },
    {
      id: 'offer-self-service',
      heading: 'How do I offer self-service?',
      text: `Edit your listing, open Self-service, turn it on and enter the code of your lock. You can change the code there at any time, and booked renters get the new one. Renters take the inspection photos alone. Their record counts as confirmed if you don’t answer within ${figures.autoConfirmTime} of its arrival or of the handover’s due time, whichever is later. For ${figures.claimTime} after such a return you can still say “It isn’t back”, report damage or send a bill.`,
      isForHosts: true,
      asks: ASKS.offerSelfService,
    },
  ],
};
