import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';

import { SHIPPING_ADDRESS } from '../support/backend';

export const BLANK_IMAGE_URL = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg"/>')}`;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function joinAsNewMember(page: Page) {
  await pressButton(page, 'Join');
  await fillField(page, 'E-mail', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', 'test-password');
  await fillField(page, 'Nickname', 'Mio');
  await pressButton(page, 'Prefecture: Choose');
  await page.getByText('Hokkaido', { exact: true }).click();
  await page.getByRole('checkbox', { name: 'I agree to the terms' }).click();
  await pressButton(page, 'Create account');
  await page.getByRole('heading', { name: 'Mio' }).waitFor();
}

export async function registerTypedSerial(page: Page, code: string) {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('tab', { name: 'Type number' }).click();
  await fillField(page, '17-digit number', code);
  await pressButton(page, 'Register');
  await pressButton(page, 'Done');
  await pressButton(page, 'Not now');
}

export async function exchangePrize(page: Page, prizeId: string) {
  // Opened by link, because the grid also lists the prizes of every other test.
  await page.goto(`/prizes/${prizeId}`);
  await pressButton(page, 'Exchange');
  await fillField(page, 'Name', SHIPPING_ADDRESS.shipName);
  await fillField(page, 'Postal code', SHIPPING_ADDRESS.postalCode);
  await fillField(page, 'Address', SHIPPING_ADDRESS.address);
  await fillField(page, 'Phone', SHIPPING_ADDRESS.phone);
  await pressButton(page, 'Confirm exchange');
  await page.getByRole('heading', { name: 'Order status' }).waitFor();
}
