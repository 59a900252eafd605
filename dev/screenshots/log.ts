import { addCalendarDays, getJapanDate } from '@/domain/time/calendar';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';

const launch = { path: '/log', login: getTestLogin('hana') };

async function launchWithEmptyLog() {
  const birthDate = addCalendarDays(getJapanDate(Date.now()), -40);
  return {
    path: '/log',
    login: await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } }),
  };
}

function pressButton({ page }: SceneContext, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function createEditorScene(type: 'sleep' | 'breast' | 'diaper'): Scene {
  return {
    name: `edit-${type}`,
    launch: { ...launch, login: getTestLogin('twins') },
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('log.previousDay') }).click();
      await page
        .getByTestId('entry-row')
        .filter({ hasText: t(`log.types.${type}`) })
        .first()
        .click();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'day', launch, prepare: ({ page }) => page.getByTestId('entry-row').first().waitFor() },
  {
    name: 'empty',
    launch: launchWithEmptyLog,
    prepare: ({ page, t }) => page.getByText(t('log.emptyToday')).waitFor(),
  },
  {
    name: 'saved-offline',
    launch: launchWithEmptyLog,
    async prepare(context) {
      const { page, t } = context;
      await pressButton(context, t('log.buttons.sleep'));
      await page.context().setOffline(true);
      await pressButton(context, t('log.buttons.diaper'));
      await pressButton(context, t('log.diaperKinds.wet'));
    },
  },
  {
    name: 'milk',
    launch,
    prepare: (context) => pressButton(context, context.t('log.buttons.milk')),
  },
  {
    name: 'diaper',
    launch,
    prepare: (context) => pressButton(context, context.t('log.buttons.diaper')),
  },
  createEditorScene('sleep'),
  createEditorScene('breast'),
  createEditorScene('diaper'),
  {
    name: 'weight-error',
    launch: { ...launch, path: '/entry/weight' },
    async prepare(context) {
      await context.page.getByLabel(context.t('log.editor.weight')).fill('64');
      await pressButton(context, context.t('common.save'));
    },
  },
];
