import { VIDEO_LOAD_TIMEOUT_MS } from '@/components/content/VideoPlayer';
import { MascotGreeting } from '@/components/home/MascotGreeting';
import type { Content } from '@/domain/content/schemas';
import { addCalendarMonths, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { PAGE_SIZE } from '@/services/paging';

import {
  createDevice,
  findControl,
  press,
  pressElement,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForText,
  within,
} from '../support/app';
import { emitVideoEvent, getPlayerUrl } from '../support/app/video';
import { createMember } from '../support/backend';
import { createContent, createContentBatch } from '../support/backendContent';

const MEDIA_URL = 'https://media.example/lullaby.mp4';
const TIPS_PATH = '/content?section=tips';

function createParent(ageMonths: number) {
  const birthDate = addCalendarMonths(getLocalDate(Date.now()), -ageMonths);
  return createMember({ child: { birthDate } });
}

function createTip(ageMonths: number, fields: Partial<Content> = {}) {
  return createContent({
    kind: 'tip',
    minAgeMonths: ageMonths,
    maxAgeMonths: ageMonths,
    ...fields,
  });
}

/** A tip for 4 months that is older than a full page of tips for 20 months. */
async function createTipOnSecondPage() {
  const tip = await createTip(4, { publishedAt: Date.now() - HOUR_MS });
  await createContentBatch(PAGE_SIZE, { kind: 'tip', minAgeMonths: 20, maxAgeMonths: 20 });
  return tip;
}

async function openVideo(mediaUrl = MEDIA_URL) {
  const video = await createContent({ kind: 'video', mediaUrl });
  const device = await renderApp({ path: `/content/${video.id}` });
  await waitForText(video.body);
  return device;
}

async function pickAge(name: string) {
  await press('Choose age');
  await press(name, 'radio');
}

/** Returns the message that the tap brings up. */
function tapMascot(): string {
  const greeting = within(screen.UNSAFE_getByType(MascotGreeting));
  pressElement(greeting.getByRole('button'));
  return greeting.getByText(/./).props.children;
}

describe('Lists', () => {
  it('shows a member only the tips for the child’s age', async () => {
    const [matchingTip, otherTip] = await Promise.all([createTip(4), createTip(5)]);

    await renderApp({ member: await createParent(4), path: TIPS_PATH });

    await waitForText('For 4-month-olds');
    await waitForText(matchingTip.title);
    expect(screen.queryByText(otherTip.title)).toBeNull();
  });

  it('remembers the age that a guest picked', async () => {
    await renderApp({ path: TIPS_PATH });
    await pickAge('Week 28');

    await restartApp({ path: TIPS_PATH });

    await waitForText('For week 28');
  });

  it('loads further pages when few loaded tips match the picked age', async () => {
    const tip = await createTipOnSecondPage();
    await renderApp({ path: TIPS_PATH });
    await screen.findAllByText('Tip · 20 months');

    await pickAge('4 months');

    await waitForText(tip.title);
  });

  it('opens a tip offline after a restart, from the stored list', async () => {
    const tip = await createTipOnSecondPage();
    const { connectivity } = await renderApp({ path: TIPS_PATH });
    await pickAge('4 months');
    await restartApp({ path: TIPS_PATH });
    await waitForText(tip.title);
    connectivity.setOnline(false);

    await restartApp({ path: `/content/${tip.id}` });

    await waitForText(tip.body);
  });

  it('hides a campaign on the device once it expires', async () => {
    const campaign = await createContent({ kind: 'campaign', expiresAt: Date.now() + HOUR_MS });
    const { clock } = await renderApp({ path: '/content' });
    await waitForText(campaign.title);

    clock.advance(HOUR_MS);

    expect(screen.queryByText(campaign.title)).toBeNull();
  });

  it('says that an unpublished item is not available', async () => {
    const draft = await createContent({ isPublished: false });

    await renderApp({ path: `/content/${draft.id}` });

    await waitForText('This is no longer available');
  });
});

describe('Home', () => {
  it('opens the latest news from its card', async () => {
    const news = await createContent({ publishedAt: Date.now() + DAY_MS });
    await renderApp();

    await press(new RegExp(news.title));

    await waitForText(news.body);
  });

  it('rotates the mascot through the messages for the hour', async () => {
    const timesOfDay = ['night', 'night', 'morning'] as const;
    await Promise.all(
      timesOfDay.map((timeOfDay, index) =>
        createContent({ kind: 'mascot', timeOfDay, body: `Message ${index}` }),
      ),
    );
    const device = createDevice();
    device.clock.setNow(new Date().setHours(23));
    await renderApp({ device });
    await waitFor(() => expect(tapMascot()).toBe('Message 0'));

    const shownMessages = Array.from({ length: 20 }, tapMascot);

    expect(shownMessages).toContain('Message 1');
    expect(shownMessages).not.toContain('Message 2');
  });

  it('leaves out how points work for a member with points', async () => {
    await renderApp({ member: await createMember({ pointBalance: 10 }) });

    await findControl(/^10 points/);

    expect(screen.queryByText('How points work')).toBeNull();
  });
});

describe('Player', () => {
  it('keeps playing when the device goes offline', async () => {
    const { connectivity } = await openVideo();
    await press('Play');
    emitVideoEvent('onReady');

    connectivity.setOnline(false);

    expect(getPlayerUrl()).toBe(MEDIA_URL);
  });

  it('asks for a connection before playback', async () => {
    const { connectivity } = await openVideo();

    connectivity.setOnline(false);

    await waitForText('Connect to the internet to watch');
  });

  it('loads again after an error', async () => {
    await openVideo();
    await press('Play');
    emitVideoEvent('onError');

    await press('Retry');

    await waitFor(() => expect(getPlayerUrl()).toBe(MEDIA_URL));
  });

  it('shows an error when loading times out', async () => {
    const { clock } = await openVideo();
    await press('Play');

    clock.advance(VIDEO_LOAD_TIMEOUT_MS);

    await waitForText('The video didn’t load');
  });

  it('refuses a media URL that is not HTTPS', async () => {
    await openVideo('javascript:alert(1)');

    await waitForText('This video can’t be played');
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  it('shows a running feed while a video plays', async () => {
    const video = await createContent({ kind: 'video', mediaUrl: MEDIA_URL });
    await renderApp({ path: '/timer' });
    await press(/^Left/);
    await restartApp({ path: `/content/${video.id}` });

    await press('Play');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });
});
