import {
  fillField,
  findControl,
  press,
  pressElement,
  renderApp,
  restartApp,
  screen,
  submitSignIn,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import {
  createMemberWithTwins,
  findSwitcher,
  getDateFromToday,
  pickDate,
} from '../support/app/children';
import { createMember, readChildren, updateDocument } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

const NAME_LABEL = 'Baby’s name (optional)';
const LOCKED_MESSAGE = 'Available after your baby arrives';

const createExpectingMember = (dueDate = getDateFromToday(98)) =>
  createMember({ child: { name: '', dueDate } });

async function waitForServerChild(uid: string, fields: object): Promise<void> {
  await waitFor(async () =>
    expect(await readChildren(uid)).toContainEqual(expect.objectContaining(fields)),
  );
}

describe('the Log’s gate', () => {
  it('check 7: shows the locked message and Enter birth date for a child with only a due date', async () => {
    await renderApp({ member: await createExpectingMember() });

    await press('Log', 'tab');

    expect(await screen.findByText(LOCKED_MESSAGE)).toBeVisible();
    expect(await findControl('Enter birth date')).toBeEnabled();
  });

  it('stays locked after the due date has passed', async () => {
    await renderApp({ member: await createExpectingMember(getDateFromToday(-3)), path: '/log' });

    expect(await screen.findByText(LOCKED_MESSAGE)).toBeVisible();
  });

  it('keeps a birth date entered offline through a kill, and syncs it later', async () => {
    const member = await createExpectingMember();
    const birthDate = getDateFromToday(-1);
    const { connectivity } = await renderApp({ member, path: '/log' });
    await waitForText(LOCKED_MESSAGE);
    connectivity.setOnline(false);

    await pickDate('Enter birth date', birthDate);
    await findControl('Diaper');
    await restartApp({ path: '/log' });

    await findControl('Diaper');
    expect(await readChildren(member.uid)).toMatchObject([{ birthDate: null }]);
    connectivity.setOnline(true);
    await waitForServerChild(member.uid, { birthDate });
  });

  it('locks again when the birth date is undone', async () => {
    await renderApp({ member: await createExpectingMember(), path: '/log' });
    await pickDate('Enter birth date', getDateFromToday(0));

    await press('Undo');

    expect(await screen.findByText(LOCKED_MESSAGE)).toBeVisible();
  });

  it('returns a guest to the Log after sign-in', async () => {
    const member = await createExpectingMember();
    await renderApp({ path: '/log' });
    await waitForText('Your baby’s day at a glance');

    await press('Sign in');
    await submitSignIn(member);

    await waitForText(LOCKED_MESSAGE);
    expect(screen).toHavePathname('/log');
  });
});

describe('adding a child', () => {
  it('shows the first child’s pregnancy weeks on Home', async () => {
    await renderApp({ member: await createMember() });

    await press('Add your baby');
    await press('Expecting', 'tab');
    await pickDate(/^Due date/, getDateFromToday(98));
    await press('Save');

    await waitForPath('/');
    expect(await screen.findByText('26 weeks 0 days')).toBeVisible();
  });

  it('requires a date', async () => {
    await renderApp({ member: await createMember(), path: '/children/new' });

    await press('Save');

    await waitFor(() => expect(screen.getAllByText('Choose a date')).toHaveLength(2));
  });

  it('copies the date of a twin', async () => {
    const birthDate = getDateFromToday(-10);
    const member = await createMember({ child: { name: 'Haru', birthDate } });
    await renderApp({ member, path: '/children/new' });

    await fillField(NAME_LABEL, 'Aki');
    await press('Twin of Haru');
    await press('Girl', 'radio');
    await press('Save');

    await waitForServerChild(member.uid, { name: 'Aki', birthDate, sex: 'f' });
  });

  it('numbers twins without names', async () => {
    await renderApp({ member: await createExpectingMember(), path: '/children' });

    await press('Add a child');
    await press('Twin of Baby');
    await press('Save');

    expect(await findControl(/^Baby 1/, 'radio')).toBeVisible();
    expect(await findControl(/^Baby 2/, 'radio')).toBeVisible();
  });

  it('keeps the form and shows an error when storage is full', async () => {
    const { storage } = await renderApp({ member: await createMember(), path: '/children/new' });
    await fillField(NAME_LABEL, 'Aki');
    await pickDate(/^Birth date/, getDateFromToday(0));
    storage.setFull(true);

    await press('Save');

    await waitForText(/Couldn’t save on this phone/);
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Aki');
  });

  it('asks before discarding unsaved input', async () => {
    await renderApp({ member: await createMember(), path: '/children/new' });
    await fillField(NAME_LABEL, 'Aki');

    await press('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeVisible();
  });

  it('states the limit instead of offering a 21st child', async () => {
    const member = await createMember();
    const fields = { birthDate: getDateFromToday(-10) };
    await Promise.all(Array.from({ length: 20 }, () => createChild(member.uid, fields)));

    await renderApp({ member, path: '/children/new' });

    expect(await screen.findByText('You can add up to 20 children')).toBeVisible();
  });
});

describe('editing a child', () => {
  it('saves a new name from Settings', async () => {
    const { member, aki } = await createMemberWithTwins();
    await renderApp({ member, path: '/settings' });

    await press(/Children/);
    await press('Edit Aki');
    await fillField(NAME_LABEL, 'Akiko');
    await press('Save');

    await waitForPath('/children');
    await waitForServerChild(member.uid, { id: aki.id, name: 'Akiko', birthDate: aki.birthDate });
  });

  it('never turns the due date into the birth date', async () => {
    await renderApp({ member: await createExpectingMember(), path: '/children' });
    await press('Edit Baby');

    await press('Born', 'tab');

    expect(await findControl('Birth date: Choose a date')).toBeVisible();
  });

  it('deletes a child’s entries on the server and keeps the twin’s', async () => {
    const { member, haru, aki } = await createMemberWithTwins();
    for (const { id } of [haru, aki]) {
      await createEntries(member.uid, id, [{ type: 'bath', startAt: Date.now() }]);
    }
    await renderApp({ member, path: '/children' });

    await press('Edit Haru');
    await press('Delete this profile');
    await press('Delete profile and log');

    await waitForPath('/children');
    expect(await findControl(/^Aki/, 'radio')).toBeChecked();
    await waitFor(async () => expect(await readEntries(haru.id)).toEqual([]));
    expect(await readEntries(aki.id)).toHaveLength(1);
  });
});

describe('the active child', () => {
  it('changes from the switcher and survives a kill', async () => {
    const { member, aki } = await createMemberWithTwins();
    await renderApp({ member });

    pressElement(await findSwitcher('Haru'));
    await press(/^Aki/, 'radio');
    await waitForServerChild(member.uid, { id: aki.id, isActive: true });
    await restartApp();

    expect(await findSwitcher('Aki')).toBeVisible();
  });

  it('stays when another phone picks the twin', async () => {
    const { member, haru, aki } = await createMemberWithTwins();
    await renderApp({ member, path: '/children' });
    await findControl(/^Haru/, 'radio');

    const stamps = { updatedAt: new Date(), syncedAt: new Date() };
    await updateDocument(`children/${haru.id}`, { isActive: false, ...stamps });
    await updateDocument(`children/${aki.id}`, { isActive: true, name: 'Akiko', ...stamps });

    expect(await findControl(/^Akiko/, 'radio')).not.toBeChecked();
    expect(await findControl(/^Haru/, 'radio')).toBeChecked();
  });
});
