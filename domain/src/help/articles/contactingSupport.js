import ASKS from '../examples/contactingSupport.js';

export default {
  slug: 'contacting-support',
  title: 'Talking to support',
  summary: 'People answer seven days a week.',
  passages: [
    {
      id: 'support',
      heading: 'How do I reach a person?',
      text: 'Tap Talk to support, in Help or in the assistant. It opens a thread in your Inbox, with anything that you’ve told the assistant, and a person answers there, seven days a week. We don’t have a phone line. In an emergency, call 911.',
      covers: ['support-hours'],
      asks: ASKS.support,
    },
    {
      id: 'support-hours',
      heading: 'When does support answer?',
      text: 'Seven days a week, weekends included. We notify you of each reply, and writing in a closed thread reopens it.',
      asks: ASKS.supportHours,
    },
  ],
};
