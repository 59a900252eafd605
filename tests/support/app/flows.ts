import { randomUUID } from 'node:crypto';

import { SHIPPING_ADDRESS } from '../backend';
import { fillField, press } from './interactions';
import type { Login } from './renderApp';

export async function submitSignIn({ email, password }: Login): Promise<void> {
  await fillField('E-mail or member ID', email);
  await fillField('Password', password);
  await press('Sign in');
}

export async function fillProfile(nickname: string): Promise<void> {
  await fillField('Nickname', nickname);
  await press('Prefecture: Choose');
  await press('Hokkaido', 'radio');
  await press('I agree to the terms and the privacy policy', 'checkbox');
}

export async function fillJoinForm(email = `${randomUUID()}@example.com`): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', 'a-new-password');
  await fillProfile('Mio');
}

export async function typeSerial(text: string): Promise<void> {
  await press('Type number', 'tab');
  await fillField('17-digit number', text);
}

export async function submitSerial(code: string): Promise<void> {
  await typeSerial(code);
  await press('Register');
}

export async function fillShippingAddress(): Promise<void> {
  await fillField('Name', SHIPPING_ADDRESS.shipName);
  await fillField('Postal code', SHIPPING_ADDRESS.postalCode);
  await fillField('Address', SHIPPING_ADDRESS.address);
  await fillField('Phone', SHIPPING_ADDRESS.phone);
}
