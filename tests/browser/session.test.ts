import { blockBackend } from '../../dev/browser/openApp';
import { createMember } from '../support/backend';
import { FLOW_TIMEOUT_MS, setUpBrowser } from './setUpBrowser';

/** Firebase Auth reports its restored user, or none, soon after a refused request. */
const AUTH_RESTORE_DELAY_MS = 2_000;

const openApp = setUpBrowser();

it.each(['refused', 'stalled'] as const)(
  'keeps the sign-in across a reload while backend requests are %s',
  async (mode) => {
    const { email, password } = await createMember({ pointBalance: 50 });
    const { page } = await openApp({ path: '/sign-in' });
    const balance = page.getByRole('button', { name: /^50 points/ });
    await page.getByRole('textbox', { name: 'E-mail or member ID' }).fill(email);
    await page.getByRole('textbox', { name: 'Password' }).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await balance.waitFor();

    await blockBackend(page, mode);
    await page.reload();
    await balance.waitFor({ timeout: 15_000 });
    await page.waitForTimeout(AUTH_RESTORE_DELAY_MS);

    expect(await balance.isVisible()).toBe(true);
  },
  FLOW_TIMEOUT_MS,
);
