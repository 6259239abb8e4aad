import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getSignInCode } from './api';

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@longbed.example`;
}

export async function submitIdentifier(page: Page, identifier: string) {
  await page.getByLabel('Phone or email').fill(identifier);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Enters the code that the server sent to `identifier`. */
export async function enterSentCode(page: Page, identifier: string) {
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await getSignInCode(identifier));
}

export async function enterWrongCode(page: Page, identifier: string) {
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeVisible();
  await codeInput.fill((await getSignInCode(identifier)) === '000000' ? '111111' : '000000');
}
