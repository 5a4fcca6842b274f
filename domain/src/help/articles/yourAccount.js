import ASKS from '../examples/yourAccount.js';
import { figures } from '../figures.js';

export default {
  slug: 'your-account',
  title: 'Your account',
  summary: 'Signing in, your details, and deleting it.',
  passages: [
    {
      id: 'sign-in',
      heading: 'How do I sign in?',
      text: 'With your Google account. The same button makes a Towfolk account the first time, so there’s no separate password. If your trips seem to be gone, check that you chose the same Google account as before. Sign out is at the end of Profile. An account belongs to one person, and both rents and hosts.',
      asks: ASKS.signIn,
    },
    {
      id: 'account-misuse',
      heading: 'What if someone else used my account?',
      text: 'Talk to support right away, and say which trip, charge or change wasn’t yours. You sign in through Google, so change that password too, and call your bank about a charge that you didn’t make. Towfolk has no password of its own to ask you for.',
      asks: ASKS.accountMisuse,
    },
    {
      id: 'profile',
      heading: 'How do I change my name, phone or photo?',
      text: 'In Profile, open Personal details. Changing the name on a verified account takes a new ID check, and hides your badge and trailers until it’s approved. Your e-mail address comes from Google, and follows it when you next sign in.',
      asks: ASKS.profile,
    },
    {
      id: 'notifications',
      heading: 'How do I change notifications or the theme?',
      text: 'Both are in Profile. Notification settings has switches for each kind of notice, and Appearance offers light, dark or your phone’s setting.',
      asks: ASKS.notifications,
    },
    {
      id: 'devices',
      heading: 'Which devices does Towfolk work on?',
      text: 'Towfolk is an app for iPhone and Android, and it runs in any browser too, so you can search, book, message and host on our website with nothing to install. Your account works on all of your devices; bring a phone to each handover, for the inspection photos.',
      asks: ASKS.devices,
    },
    {
      id: 'update-app',
      heading: 'Why does it say “Update Towfolk”?',
      text: 'Your version is too old to go on, or to show something new. Tap Update now, or get the latest version from your phone’s app store; in a browser, reload the page. Your trips, your drafts and anything waiting to send stay where you left them.',
      asks: ASKS.updateApp,
    },
    {
      id: 'app-problem',
      heading: 'What if the app isn’t working?',
      text: 'Check your connection, then close Towfolk and open it again, and install any update. Inspections and messages that haven’t gone out wait on your phone with their photos, so don’t delete the app. If it keeps happening, talk to support and say what you tapped.',
      asks: ASKS.appProblem,
    },
    {
      id: 'text-size',
      heading: 'Can I make the text larger?',
      text: 'Yes. Towfolk follows your phone’s text size, which is in its Settings, under Display or Accessibility.',
      asks: ASKS.textSize,
    },
    {
      id: 'permissions',
      heading: 'How do I allow the camera or my location?',
      text: 'If you tapped Don’t Allow, open your phone’s Settings, find Towfolk and turn on Camera, Photos or Location. Search also works without your location: type a city or ZIP.',
      asks: ASKS.permissions,
    },
    {
      id: 'delete-account',
      heading: 'How do I delete my account?',
      text: `In Profile, tap Delete account. Open trips, bills, unpaid payouts and any balance have to be settled first. We then erase your personal details, ID photos, messages and listings. We keep the money records of past trips, any suspension or block, and whatever a report points to until ${figures.reportRetention} after it’s closed. It can’t be undone. If your bank then returns a recent payout, we mail you how to get it.`,
      asks: ASKS.deleteAccount,
    },
    {
      id: 'daily-limits',
      heading: 'Are there daily limits?',
      text: 'Yes, to stop spam, and a verified ID raises them. Booking requests and conversations that you’ve already started aren’t counted. In a day, you can:',
      points: [
        `Message hosts about ${figures.conversationQuota}`,
        `Send ${figures.reportQuota}`,
        `Add ${figures.photoQuota}`,
      ],
      asks: ASKS.dailyLimits,
    },
  ],
};
