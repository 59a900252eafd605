import { createPrize, createSerial } from '../support/backend';
import { BLANK_IMAGE_URL, exchangePrize, joinAsNewMember, registerTypedSerial } from './flows';
import { FLOW_TIMEOUT_MS, setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

it(
  'takes a newcomer from joining to a placed order without console errors',
  async () => {
    const serial = await createSerial({ points: 100 });
    const prize = await createPrize({ cost: 80, imageUrl: BLANK_IMAGE_URL });
    const { page, consoleErrors } = await openApp();

    await joinAsNewMember(page);
    await registerTypedSerial(page, serial.code);
    await exchangePrize(page, prize.id);
    await page.goto('/orders');

    expect(await page.getByRole('button', { name: prize.title }).innerText()).toContain('Placed');
    expect(consoleErrors).toEqual([]);
  },
  FLOW_TIMEOUT_MS,
);
