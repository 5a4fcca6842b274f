export default {
  slug: 'reporting-and-blocking',
  title: 'Reporting and blocking',
  summary: 'When someone or something seems wrong.',
  passages: [
    {
      heading: 'How do I report a person or a listing?',
      text: 'Use Report in a conversation’s menu, or at the end of a trailer’s page. An agent reads every report, and the other person isn’t told who sent it. If you’re in danger, call 911 first.',
      asks: [
        'I think this is a scam or fraud',
        'fake or misleading listing',
        'flag a suspicious user',
        'the trailer isn’t as described or looks unsafe',
        'someone is rude or threatening me',
        'someone posted my trailer without permission',
        'I feel unsafe',
      ],
    },
    {
      heading: 'How do I block someone?',
      text: 'Choose Block in the conversation’s menu. That ends new messages and requests between you, except on a trip that’s already under way. To undo it, open Blocked people in Profile.',
      asks: [
        'stop a user from messaging me',
        'someone is harassing or bothering me',
        'unblock a person',
        'I keep getting spam',
        'they won’t leave me alone',
      ],
    },
    {
      heading: 'Why is my account suspended?',
      text: 'Agents suspend accounts for things like fraud, abuse or taking payment outside Towfolk. While it’s suspended, you can’t book or list. If you think it’s a mistake, talk to support.',
      asks: [
        'I got banned',
        'my account is locked or disabled',
        'appeal a suspension',
        'why did Towfolk take my listing down',
      ],
    },
  ],
};
