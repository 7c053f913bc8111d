import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton } from './app';

export async function submitCredentials(page, buttonName, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, buttonName).click();
}

export function waitForHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Creates an account from the Account screen of a device with trips, and returns its credentials. */
export async function createAccount(page) {
  const credentials = {
    email: `ada.${randomUUID().slice(0, 6)}@daybound.test`,
    password: 'correct horse',
  };
  await getButton(page, 'Create an account').click();
  await submitCredentials(page, 'Create account', credentials);
  await getButton(page, 'Add to this account').click();
  return credentials;
}
