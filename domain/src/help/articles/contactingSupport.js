export default {
  slug: 'contacting-support',
  title: 'Talking to support',
  summary: 'People answer seven days a week.',
  passages: [
    {
      heading: 'How do I reach a person?',
      text: 'Tap Talk to support, in Help or in the assistant. It opens a thread in your Inbox, with anything that you’ve told the assistant, and a person answers there. We don’t have a phone line. In an emergency, call 911.',
      asks: [
        'contact customer service',
        'speak to a human',
        'live agent or representative',
        'what is your phone number',
        'can I call Towfolk',
        'open a ticket',
        'I have a complaint',
        'I need help',
        'are you a bot',
        'the app has a bug or keeps crashing',
      ],
    },
    {
      heading: 'When does support answer?',
      text: 'Seven days a week, weekends included. We notify you of each reply, and writing in a closed thread reopens it.',
      asks: [
        'what are your support hours',
        'is support open on Sunday or holidays',
        'nobody has replied to my ticket',
        'where is my support ticket',
      ],
    },
  ],
};
