import { signUp } from '../support/people.js';
import { checkScreen } from '../support/screenCheck.js';
import { checkSheet } from '../support/sheetCheck.js';
import { signInAsAgent } from '../support/staff.js';
import { expect, press, shown, test } from '../support/test.js';

let member;

test.beforeAll(async ({ servers }) => {
  member = await signUp(servers);
});

test('Profile, with its sign-out sheet', async ({ openApp }) => {
  const page = await openApp({ as: member, path: '/profile' });
  await expect(shown(page, 'ID verified')).toBeVisible();
  await checkScreen(page, 'profile');

  await press(page, 'Sign out');
  await checkSheet(page, 'Sign out of Towfolk?', 'profile-sign-out');
});

test('Personal details', async ({ openApp }) => {
  const page = await openApp({ as: member, path: '/settings/details' });
  await expect(page.getByLabel('Full name')).toHaveValue(member.name);
  await checkScreen(page, 'personal-details');
});

test('Notification settings', async ({ openApp }) => {
  const page = await openApp({ as: member, path: '/settings/notifications' });
  await expect(page.getByRole('checkbox', { name: 'Messages: Push' })).toBeChecked();
  await checkScreen(page, 'notification-settings');
});

test('Appearance', async ({ openApp }) => {
  const page = await openApp({ path: '/settings/appearance' });
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await checkScreen(page, 'appearance');
});

test('Delete account, with its confirmation sheet', async ({ openApp }) => {
  const page = await openApp({ as: member, path: '/settings/delete-account' });
  await expect(shown(page, 'Before you go')).toBeVisible();
  await checkScreen(page, 'delete-account');

  await press(page, 'Delete my account');
  await checkSheet(page, 'Delete your account for good?', 'delete-account-confirmation');
});

test('Suspended account', async ({ servers, openApp }) => {
  const suspendedMember = await signUp(servers, { verified: false });
  const agent = await signInAsAgent(servers);
  const reason = 'You asked for payment outside Towfolk, which our terms don’t allow.';
  await agent.post(`/staff/people/${suspendedMember.id}/suspend`, { reason });

  const page = await openApp({ as: suspendedMember, path: '/verification' });
  await expect(shown(page, reason)).toBeVisible();
  await checkScreen(page, 'suspended');
});
