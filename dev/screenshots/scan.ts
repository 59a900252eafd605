import { createSceneMember, createSceneSerial } from '../browser/sceneData';
import { getTestLogin, type Scene } from '../browser/scenes';

const launch = { path: '/scan', login: getTestLogin('hana') };

export const scenes: Scene[] = [
  { name: 'camera', launch, prepare: ({ page }) => page.getByTestId('sample-sticker').waitFor() },
  {
    name: 'success',
    launch: async () => ({
      path: '/scan',
      login: await createSceneMember(),
      standIns: { stickerCode: await createSceneSerial() },
    }),
    async prepare({ page, t }) {
      await page.getByTestId('sample-sticker').click();
      await page.getByText(t('scan.newBalance')).waitFor();
    },
  },
  {
    name: 'rejected',
    hasFailedRequest: true,
    launch,
    async prepare({ page, t }) {
      await page.getByTestId('sample-sticker-used').click();
      await page.getByTestId('sample-sticker').click();
      await page.getByText(t('failure.serialUsed'), { exact: true }).waitFor();
    },
  },
  {
    name: 'camera-denied',
    launch: { ...launch, standIns: { cameraPermission: 'denied' } },
    prepare: ({ page, t }) => page.getByLabel(t('scan.serialLabel')).fill('4907312658840'),
  },
  {
    name: 'offline',
    launch,
    async prepare({ page, t }) {
      await page.getByRole('tab', { name: t('scan.modes.typing') }).click();
      await page.context().setOffline(true);
      await page.getByText(t('scan.connectToRegister')).waitFor();
    },
  },
  {
    name: 'typing',
    launch,
    prepare: ({ page, t }) => page.getByRole('tab', { name: t('scan.modes.typing') }).click(),
  },
];
