import { threadOn, typeAndSend } from '../support/chat.js';
import { goTo, openInQueue } from '../support/staff.js';
import { expect, press, test } from '../support/test.js';

test('a question goes from the assistant to an agent, who answers and closes it', async ({
  signUp,
  openApp,
  openOffice,
}) => {
  const question = 'Do you sell <b>gift cards</b>?';
  const office = await openOffice();
  const app = await openApp({
    as: await signUp({ name: 'Tess Quigley', verified: false }),
    path: '/assistant',
  });
  await app.getByLabel('Your question').fill(question);
  await press(app, 'Send');
  await app.getByRole('button', { name: 'Talk to support' }).first().click();
  await expect(threadOn(app)).toContainText(question);

  await openInQueue(office, 'Tickets', 'Tess Quigley');
  await expect(office.getByRole('heading', { name: question })).toBeVisible();
  await expect(threadOn(office)).toContainText('Help assistant');

  const reply = office.getByLabel('Reply to Tess Quigley');
  await reply.fill('Not yet, sorry.');
  await office.reload();
  await expect(threadOn(office)).toContainText(question);
  await expect(reply).toHaveValue('Not yet, sorry.');
  await press(office, 'Send');
  await expect(threadOn(app)).toContainText('Not yet, sorry.');
  await expect(threadOn(app)).toContainText('Agent from Towfolk');
  await expect(reply).toBeEmpty();

  await press(office, 'Assignee: You');
  await office.getByRole('menuitem', { name: 'lead@towfolk.test' }).click();
  await expect(office.getByRole('button', { name: 'Assignee: Lead' })).toBeVisible();
  await reply.fill('Ask again in May.');
  await press(office, 'Send and close ticket');
  await expect(threadOn(app)).toContainText('Ask again in May.');
  await expect(threadOn(app)).toContainText('Support closed this ticket.');

  await typeAndSend(app, 'Call 512-555-0142 when you do.');
  await expect(office.getByRole('region', { name: 'Tickets', exact: true })).toContainText(
    'Call 512-555-0142 when you do.',
  );

  await goTo(office, 'Audit log');
  await expect(office.getByRole('row', { name: 'Tess Quigley' })).toContainText([
    'Closed a ticket',
    'Assigned a ticket',
    'Answered a ticket',
  ]);
});
