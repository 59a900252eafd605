import { getFirestore } from 'firebase-admin/firestore';

import { entryFieldsSchema } from '@/domain/log/schemas';
import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { readChildren, writeEntries } from '../seed/logs';

/** A 7-week-old with a late nap and a short night for each of `bedtimeHours`, latest day first. */
async function launchWithNights(bedtimeHours: number[]) {
  const today = getLocalDate(Date.now());
  const birthDate = addCalendarDays(today, -50);
  const login = await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } });
  const [child] = await readChildren(getFirestore(), login.uid);
  const sleeps = bedtimeHours.flatMap((bedtimeHour, index) => {
    const dayStart = getLocalDayStart(addCalendarDays(today, -index - 1));
    const createSleep = (startHour: number, hourCount: number) =>
      entryFieldsSchema.parse({
        childId: child?.id,
        type: 'sleep',
        startAt: dayStart + startHour * HOUR_MS,
        endAt: dayStart + (startHour + hourCount) * HOUR_MS,
      });
    return [createSleep(11, 2), createSleep(bedtimeHour - 2, 1), createSleep(bedtimeHour, 8)];
  });
  await writeEntries(getFirestore(), login.uid, sleeps);
  return { path: '/sleep', login };
}

function waitForChart({ page }: SceneContext) {
  return page.getByTestId('sleep-chart').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'insight',
    launch: { path: '/sleep', login: getTestLogin('hana') },
    prepare: waitForChart,
  },
  {
    name: 'twins',
    launch: { path: '/sleep', login: getTestLogin('twins') },
    prepare: waitForChart,
  },
  { name: 'learning', launch: () => launchWithNights([21]), prepare: waitForChart },
  {
    name: 'advice',
    launch: () => launchWithNights([21, 23, 20, 22, 21]),
    prepare: ({ page, t }) => page.getByText(t('sleep.disclaimer')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'before-birth',
    launch: { path: '/sleep', login: getTestLogin('zero') },
    prepare: ({ page, t }) =>
      page.getByRole('heading', { name: t('children.lockedTitle') }).waitFor(),
  },
];
