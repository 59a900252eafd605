import { MINUTE_MS } from '@/domain/time/durations';

import { findControl, renderApp, screen, submitSignIn, waitFor } from '../support/app';
import { findSwitcher } from '../support/app/children';
import { clearFault, denyListener } from '../support/app/faults';
import { createMember, updateDocument } from '../support/backend';
import { createChild } from '../support/backendLog';

it('restarts after an error', async () => {
  const member = await createMember({ pointBalance: 50 });
  const { clock } = await renderApp({ path: '/sign-in' });
  const denial = denyListener(`users/${member.uid}`);
  await submitSignIn(member);
  await denial;

  clearFault();

  await waitFor(() => {
    clock.advance(MINUTE_MS);
    expect(screen.getByRole('button', { name: /^50 points/ })).toBeVisible();
  });
});

describe('a malformed profile', () => {
  async function openWithMalformedProfile() {
    const member = await createMember({ pointBalance: 50 });
    await renderApp({ member });
    await updateDocument(`users/${member.uid}`, { pointBalance: 'malformed' });
    // A later change on the same stream shows that the profile has arrived.
    await createChild(member.uid);
    await findSwitcher('Haru');
    return member;
  }

  it('leaves the last valid version on screen', async () => {
    await openWithMalformedProfile();

    expect(await findControl(/^50 points/)).toBeVisible();
  });

  it('is replaced by the next valid version', async () => {
    const { uid } = await openWithMalformedProfile();

    await updateDocument(`users/${uid}`, { pointBalance: 60 });

    expect(await findControl(/^60 points/)).toBeVisible();
  });
});
