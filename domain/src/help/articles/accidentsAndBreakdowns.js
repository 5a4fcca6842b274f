import { TROUBLE_KINDS } from '../../support/index.js';
import ASKS from '../examples/accidentsAndBreakdowns.js';

export default {
  slug: 'accidents-and-breakdowns',
  title: 'Accidents and breakdowns',
  summary: 'What to do when something goes wrong on the road.',
  passages: [
    {
      id: 'accident',
      heading: 'What do I do after an accident?',
      text: 'People first. If anyone is hurt or the road is blocked, call 911.',
      steps: TROUBLE_KINDS.accident.steps,
      asks: ASKS.accident,
    },
    {
      id: 'breakdown',
      heading: 'What if I get a flat or break down?',
      text: 'Slow down gently, pull well off the road and stay hitched, with the wheels chocked. Don’t touch a smoking hub, or tow on with bad brakes, lights or a loose coupler. Tap Trouble on your trip for the spare, the tire size and urgent help. Call the host before any repair, and keep the receipt. To be paid back, send it to support, and an agent decides. Neither Towfolk nor its coverage includes roadside service, so ask whether your own plan covers a trailer.',
      covers: ['urgent-help'],
      asks: ASKS.breakdown,
    },
    {
      id: 'urgent-help',
      heading: 'How do I send my location or a repair receipt?',
      text: 'Open your trip and tap Trouble, which works without signal. Send location tells the host where you are. Get urgent help goes to the front of support’s queue, with your location and photos, such as a repair receipt. With no signal, both are saved and send once Towfolk is open and online.',
      asks: ASKS.urgentHelp,
    },
    {
      id: 'stolen',
      heading: 'What if the trailer is stolen during my trip?',
      text: 'Call the police and get a report number, then tell the host and talk to support. A theft by someone else is decided like any claim: coverage pays up to its limit, and you owe the rest. To make it unlikely, use a coupler lock and park where it’s lit.',
      asks: ASKS.stolen,
    },
  ],
};
