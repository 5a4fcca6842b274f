import { createSignal } from '../support/signal.js';
import { expect, press, shown, supplyPhotos, test } from '../support/test.js';

test('a listing begun without a connection outlives a restart, and a lost reply makes no second draft', async ({
  openApp,
  signUp,
  servers,
}) => {
  const owner = await signUp();
  const signal = createSignal(servers);
  const page = await openApp({ as: owner, path: '/host/listings/new', prepare: signal.prepare });
  await signal.lose();

  await page.getByRole('radio', { name: 'Dump' }).click();
  await press(page, 'Next');
  await page.getByLabel('Length').fill('14,5');
  await page.getByLabel('Capacity').fill('7,000 lb');
  await press(page, 'Next');
  await expect(shown(page, 'Enter a number of feet')).toBeVisible();
  await press(page, 'Skip for now');
  await supplyPhotos(page, () => press(page, 'Choose from library'), 2);
  await expect(page.getByRole('button', { name: 'Edit photo 2' })).toBeVisible();
  await press(page, 'Save draft');
  await expect(shown(page, 'Saved on this phone')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Edit photo 2' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByLabel('Length')).toHaveValue('14,5');
  await page.getByLabel('Length').fill('14.5');

  await page.getByRole('radio', { name: 'Pintle' }).click();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${servers.apiUrl}/listings`, loseReply, { times: 1 });
  signal.regain();
  const listDrafts = async () => (await owner.get('/host/listings')).items;
  await expect.poll(listDrafts).toHaveLength(1);

  await press(page, 'All steps');
  await expect(page.getByRole('button', { name: 'Photos 2 photos', exact: true })).toBeVisible();
  await press(page, 'Close');
  const [{ id }] = await listDrafts();
  await expect
    .poll(() => owner.get(`/listings/${id}`))
    .toMatchObject({
      type: 'dump',
      lengthFt: 14.5,
      capacityLb: 7000,
      photoIds: [expect.any(String), expect.any(String)],
    });
  expect(await listDrafts()).toHaveLength(1);
});
