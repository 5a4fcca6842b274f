import ASKS from '../examples/reportingAndBlocking.js';

export default {
  slug: 'reporting-and-blocking',
  title: 'Reporting and blocking',
  summary: 'When someone or something seems wrong.',
  passages: [
    {
      id: 'report',
      heading: 'How do I report a person or a listing?',
      text: 'Use Report in a conversation’s menu, or the flag on the host’s card on a trailer’s page. An agent reads every report, and the other person isn’t told who sent it. If you’re in danger, call 911 first.',
      asks: ASKS.report,
    },
    {
      id: 'block',
      heading: 'How do I block someone?',
      text: 'Choose Block in the conversation’s menu, and Report there too if they did something wrong. A block ends any open requests between you and stops new messages and requests, except on a trip that’s already booked. To undo it, open Blocked people in Profile.',
      asks: ASKS.block,
    },
    {
      id: 'suspended',
      heading: 'Why is my account suspended?',
      text: 'Agents suspend accounts for things like fraud, abuse or taking payment outside Towfolk. While it’s suspended, you can’t book or list. If you think it’s a mistake, talk to support.',
      asks: ASKS.suspended,
    },
  ],
};
