export default {
  slug: 'your-account',
  title: 'Your account',
  summary: 'Signing in, your details, and deleting it.',
  passages: [
    {
      heading: 'How do I sign in?',
      text: 'With your Google account. The same button makes a Towfolk account the first time, so there’s no separate password. If your trips seem to be gone, check that you chose the same Google account as before. Sign out is at the end of Profile.',
      asks: [
        'I can’t log in',
        'reset my password',
        'create an account or register',
        'sign up without Google, with Apple or Facebook',
        'how do I log out',
        'I keep getting signed out',
      ],
    },
    {
      heading: 'How do I change my name, phone or photo?',
      text: 'In Profile, open Personal details. Changing the name on a verified account takes a new ID check. Your e-mail address comes from Google, and follows it when you next sign in.',
      asks: [
        'update my phone number',
        'I have a new number',
        'edit my profile picture',
        'my name is misspelled',
        'change my e-mail',
      ],
    },
    {
      heading: 'How do I change notifications or the theme?',
      text: 'Both are in Profile. Notification settings has switches for each kind of notice, and Appearance offers light, dark or your phone’s setting.',
      asks: [
        'stop sending me e-mails',
        'unsubscribe',
        'turn off alerts',
        'I’m not getting notifications',
        'dark mode',
      ],
    },
    {
      heading: 'How do I delete my account?',
      text: 'In Profile, tap Delete account. Open trips, unpaid payouts and any balance have to be settled first. We then erase your personal details, ID photos, messages and listings, and keep the records of past trips. It can’t be undone.',
      asks: [
        'close my account',
        'erase my data',
        'deactivate or cancel my account',
        'remove my profile permanently',
      ],
    },
  ],
};
