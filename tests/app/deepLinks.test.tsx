import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillField, press, renderApp, screen, submitSignIn, waitForPath } from '../support/app';
import { createAuthUser, createMember } from '../support/backend';

const MEMBER_PATHS = [
  '/account/delete',
  '/chat/0-2',
  '/chat/blocked',
  '/children',
  '/children/c1',
  '/children/caregivers?childId=c1',
  '/children/join?code=7K3M9XQ2BD4F',
  '/children/new',
  '/entry/milk',
  '/exchange/p1',
  '/export',
  '/import',
  '/notifications',
  '/orders',
  '/orders/o1',
  '/points',
  '/scan',
];

/** Opens `path` as a link does while the app is running. */
function openLink(path: string): void {
  act(() => router.navigate(path));
}

describe('a guest', () => {
  it('is sent from each members’ route to Sign in, which remembers the link', async () => {
    await renderApp();
    const returnPaths = [];

    for (const path of MEMBER_PATHS) {
      openLink(path);
      returnPaths.push(screen.getSearchParams().returnTo);
      await press('Close');
      await waitForPath('/');
    }

    expect(returnPaths).toEqual(MEMBER_PATHS);
  });

  it('is offered Sign in on each route that needs a child', async () => {
    await renderApp();

    for (const path of ['/diapers', '/growth', '/health', '/records', '/report', '/sleep']) {
      openLink(path);
      await press('Sign in');
      expect(screen).toHaveSearchParams({ returnTo: path });
      await press('Close');
    }
  });

  it('goes Home after signing in from a link that repeats returnTo', async () => {
    const member = await createMember();
    await renderApp({ path: '/sign-in?returnTo=/points&returnTo=/orders' });

    await submitSignIn(member);

    await waitForPath('/');
  });
});

describe('a member', () => {
  it('is not offered a second account', async () => {
    await renderApp({ member: await createMember(), path: '/join' });

    await waitForPath('/');
  });

  it('finds no order for an ID that holds a path', async () => {
    await renderApp({ member: await createMember(), path: '/orders/a%2Fb' });

    expect(await screen.findByText('We can’t find this order')).toBeVisible();
  });

  it.each([
    ['entryId=e1&childId=a%2Fb&date=2026-09-01', 'This entry was moved or deleted'],
    ['entryId=e1&date=2026-09-01', 'Rakko can’t find that page'],
  ])('finds no entry for %s', async (query, expectedText) => {
    const member = await createMember({ child: { birthDate: '2026-08-31' } });

    await renderApp({ member, path: `/entry/milk?${query}` });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('has a sheet closed by a link to another screen', async () => {
    await renderApp({ member: await createMember(), path: '/settings' });
    await press('Sign out');
    await screen.findByText('Sign out?');

    openLink('/points');

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('keeps an invitation while completing the profile', async () => {
    const member = await createAuthUser();
    await renderApp({ path: '/children/join?code=7K3M9XQ2BD4F' });
    await submitSignIn(member);
    await waitForPath('/complete-profile');

    await fillField('Nickname', 'Ken');
    await press('Prefecture: Choose');
    await press('Hokkaido', 'radio');
    await press(/^I agree/, 'checkbox');
    await press('Finish');

    expect(await screen.findByDisplayValue('7K3M-9XQ2-BD4F')).toBeVisible();
  });
});
