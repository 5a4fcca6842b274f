import { typeAndSend } from '../support/chat.js';
import { createHostFixture } from '../support/hostFixture.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

let fixture;

test.beforeAll(async ({ servers }) => {
  fixture = await createHostFixture(servers);
});

for (const [screenName, path, expectedText] of [
  ['inbox', '/inbox', 'Can I pay cash?'],
  ['notifications', '/notifications', 'Mark all as read'],
  ['notification-settings', '/settings/notifications', 'Mailed only if they stay unread'],
]) {
  test(screenName, async ({ openApp }) => {
    const page = await openApp({ as: fixture.owner, path });
    await expect(shown(page, expectedText)).toBeVisible();
    await checkScreen(page, screenName);
  });
}

test('one trailer’s conversations', async ({ openApp }) => {
  const page = await openApp({ as: fixture.owner, path: `/inbox/${fixture.listing.id}` });
  await expect(shown(page, 'For a mower.')).toBeVisible();
  await checkScreen(page, 'inbox-group');
});

test('conversation and its report and block sheets', async ({ openApp }) => {
  const path = `/conversations/${fixture.booking.conversationId}`;
  const page = await openApp({ as: fixture.renter, path });
  await expect(shown(page, 'Payment happens only in Towfolk')).toBeVisible();
  await checkScreen(page, 'conversation');
  await press(page, 'Report or block');
  await press(page, 'Block');
  await expect(shown(page, 'Not now')).toBeInViewport();
  await checkScreen(page, 'conversation-block');
  await press(page, 'Not now');
  await press(page, 'Report or block');
  await press(page, 'Report');
  await expect(shown(page, 'Send report')).toBeInViewport();
  await checkScreen(page, 'conversation-report');
});

test('outbox under the offline banner', async ({ openApp }) => {
  const page = await openApp({ as: fixture.renter, path: '/inbox' });
  await shown(page, 'Olivia H.').click();
  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline.')).toBeVisible();
  await typeAndSend(page, 'I’m at the gate');
  await press(page, 'Back');
  await press(page, '1 item waiting to send');
  await expect(shown(page, 'Message to Olivia H.')).toBeVisible();
  await checkScreen(page, 'outbox');
});

test('blocked people', async ({ openApp, signUp }) => {
  const user = await signUp({ verified: false });
  await user.put(`/blocks/${fixture.owner.id}`);
  const page = await openApp({ as: user, path: '/settings/blocked' });
  await expect(shown(page, 'Olivia H.')).toBeVisible();
  await checkScreen(page, 'blocked-people');
});

test('HTML mail', async ({ page, devConsole }) => {
  await devConsole.advanceHours(0);
  const { items } = await devConsole.get('/mail');
  const { html } = items.find(
    ({ to, subject }) => to === fixture.owner.email && subject.startsWith('Dana N.'),
  );
  await page.setContent(html);
  await expect(page.getByRole('link', { name: 'Answer the request' })).toBeVisible();
  await checkScreen(page, 'mail');
});
