import {
  createTemporaryPrize,
  fillField,
  fillShippingAddress,
  findControl,
  press,
  renderApp,
  screen,
  submitSerial,
  submitSignIn,
  typeSerial,
  waitForPath,
  waitForText,
} from '../support/app';
import {
  createMember,
  createSerial,
  generateSerialCode,
  readOrders,
  readPointBalance,
} from '../support/backend';

it('check 1: Scan asks a guest to sign in, then opens', async () => {
  const member = await createMember();
  await renderApp();

  await press('Scan', 'tab');
  await waitForPath('/sign-in');
  await submitSignIn(member);

  await waitForPath('/scan');
  await waitForText('Hold the sticker’s QR code inside the frame');
});

it('check 2: typing an unused serial earns its points', async () => {
  const member = await createMember({ pointBalance: 0 });
  const { code } = await createSerial({ points: 10 });
  await renderApp({ member, path: '/scan' });

  await submitSerial(code);

  await waitForText('+10 points');
  expect(screen.getByText('10')).toBeVisible();
  expect(await readPointBalance(member.uid)).toBe(10);
});

it('check 3: scanning a used serial leaves the balance unchanged', async () => {
  const member = await createMember();
  const { code } = await createSerial({ points: 10 });
  const { camera } = await renderApp({ member, path: '/scan' });
  await submitSerial(code);
  await press('Scan another');

  await press('Camera', 'tab');
  await camera.emitQrCode(code);

  await waitForText('Already registered');
  expect(await readPointBalance(member.uid)).toBe(10);
});

it('check 4: Register stays disabled with 16 digits', async () => {
  await renderApp({ member: await createMember(), path: '/scan' });

  await typeSerial(generateSerialCode().slice(0, 16));

  expect(await findControl('Register')).toBeDisabled();
});

it('check 5: a prize above the balance cannot be exchanged', async () => {
  const prize = await createTemporaryPrize({ cost: 80 });
  await renderApp({
    member: await createMember({ pointBalance: 50 }),
    path: `/prizes/${prize.id}`,
  });

  await press('Exchange');

  expect(screen).toHavePathname(`/prizes/${prize.id}`);
  expect(await findControl('Exchange')).toBeDisabled();
  expect(screen.getByText('30 more points needed')).toBeVisible();
});

it('check 6: an exchange places an order and spends its points', async () => {
  const member = await createMember({ pointBalance: 100 });
  const prize = await createTemporaryPrize({ cost: 80 });
  await renderApp({ member, path: `/prizes/${prize.id}` });

  await press('Exchange');
  await fillShippingAddress();
  await press('Confirm exchange');

  await waitForText('Placed');
  await waitForText('20');
  expect(await readOrders(member.uid)).toMatchObject([{ prizeId: prize.id, state: 'placed' }]);
  expect(await readPointBalance(member.uid)).toBe(20);
});

it('check 12: the eye icon shows the password, and a second tap hides it', async () => {
  await renderApp({ path: '/sign-in' });
  await fillField('Password', 'secret-password');

  await press('Show password');
  expect(screen.getByDisplayValue('secret-password')).toHaveProp('secureTextEntry', false);

  await press('Hide password');
  expect(screen.getByDisplayValue('secret-password')).toHaveProp('secureTextEntry', true);
});
