import { say, threadOn } from '../support/chat.js';
import { expect, press, shown, test } from '../support/test.js';
import { requestedTrip } from '../support/trips.js';

const LINES = Array.from({ length: 150 }, (_, index) => `Line ${index + 1}.`);

test('a long thread pages back as it scrolls, with only the rows near the view mounted', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { renter, owner, booking } = await requestedTrip(signUp);
  await say(servers, owner, booking.conversationId, LINES);
  const page = await openApp({ as: renter, path: '/notifications' });
  await shown(page, /^Message from Olivia H. about/).click();
  const thread = threadOn(page);
  await expect(thread.getByText(LINES.at(-1))).toBeInViewport();

  await thread.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    expect(await thread.getByText(LINES[0]).count()).toBe(1);
  }).toPass({ intervals: [50] });
  await expect.poll(() => thread.getByRole('group').count()).toBeLessThan(110);

  await press(page, 'Go to the latest message');
  await expect(thread.getByText(LINES.at(-1))).toBeInViewport();
});
