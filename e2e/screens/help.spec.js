import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

test('Help', async ({ openApp }) => {
  const page = await openApp({ path: '/help' });
  await expect(shown(page, 'Browse by topic')).toBeVisible();
  await checkScreen(page, 'help');
});

test('Help article', async ({ openApp }) => {
  const page = await openApp({ path: '/help/hitching-up' });
  await expect(shown(page, 'Related articles')).toBeVisible();
  await checkScreen(page, 'help-article');
});

for (const [policy, title] of [
  ['terms', 'Terms of use'],
  ['privacy', 'Privacy policy'],
]) {
  test(title, async ({ openApp }) => {
    const page = await openApp({ path: `/${policy}` });
    await expect(shown(page, title)).toBeVisible();
    await checkScreen(page, policy);
  });
}

test('Assistant', async ({ openApp }) => {
  const page = await openApp({ path: '/assistant' });
  await press(page, 'How do I book a trailer?');
  await expect(page.getByRole('button', { name: 'Read the article' })).toBeVisible();
  await page.getByLabel('Your question').fill('change it');
  await press(page, 'Send');
  await expect(page.getByRole('group', { name: 'Did you mean' })).toBeVisible();
  await checkScreen(page, 'assistant');
});

test('Talk to support', async ({ openApp, signUp }) => {
  const page = await openApp({ as: await signUp({ verified: false }), path: '/support' });
  await expect(shown(page, 'People answer seven days a week')).toBeVisible();
  await checkScreen(page, 'contact-support');
});
