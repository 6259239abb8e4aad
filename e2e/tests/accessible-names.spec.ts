import AxeBuilder from '@axe-core/playwright';

import { createJobInStatus, expect, test } from '../support';
import { pressButton } from '../support/account-app';

const NAME_RULES = ['button-name', 'label', 'image-alt', 'aria-command-name', 'aria-toggle-field-name'];

async function listUnnamedControls(page, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withRules(NAME_RULES).analyze();
  return violations.flatMap(({ nodes }) => nodes.map(({ html }) => html));
}

test('every control of the menu, profile, chat, camera and support form has a name', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid');
  const { page } = await openApp(customer);

  await pressButton(page, 'Open menu');
  expect(await listUnnamedControls(page, 'Sign out')).toEqual([]);
  await pressButton(page, /View profile/);
  expect(await listUnnamedControls(page, 'Your details')).toEqual([]);
  await page.goto(`/jobs/${job.id}/chat`);
  expect(await listUnnamedControls(page, 'No messages yet')).toEqual([]);
  await pressButton(page, 'Contact support');
  expect(await listUnnamedControls(page, 'What is it about?')).toEqual([]);
  await pressButton(page, 'Add a photo');
  await pressButton(page, /Take a photo/);
  await pressButton(page, 'Take photo');
  expect(await listUnnamedControls(page, 'Retake')).toEqual([]);
});
