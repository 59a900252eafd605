import { createSceneLogin } from '../browser/sceneData';
import type { Scene } from '../browser/scenes';
import { goOffline, pressButton, waitForText } from './support/actions';

export const scenes: Scene[] = [
  {
    name: 'sign-in-error',
    hasFailedRequest: true,
    launch: { path: '/scan' },
    async prepare({ page, t }) {
      await page.getByLabel(t('auth.loginId')).fill('hana@example.com');
      await page.getByLabel(t('auth.password'), { exact: true }).fill('incorrect');
      await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
      await page.getByText(t('failure.invalidCredentials')).waitFor();
    },
  },
  {
    name: 'join',
    launch: { path: '/join' },
    prepare: ({ page, t }) => page.getByText(t('auth.joinTitle')).waitFor(),
  },
  {
    name: 'join-errors',
    launch: { path: '/join' },
    async prepare({ page, t }) {
      await page.getByRole('tab', { name: t('children.stages.born') }).click();
      await page.getByRole('button', { name: t('auth.joinSubmit') }).click();
      await page.getByText(t('validation.termsRequired')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'prefectures',
    launch: { path: '/join' },
    prepare: ({ page, t }) => page.getByRole('button', { name: t('auth.prefecture') }).click(),
  },
  {
    name: 'complete-profile',
    launch: async () => ({ login: await createSceneLogin() }),
    prepare: ({ page, t }) => page.getByText(t('auth.completeTitle')).waitFor(),
  },
  {
    name: 'forgot-password',
    launch: { path: '/forgot-password' },
    prepare: ({ page, t }) => page.getByText(t('auth.resetMessage')).waitFor(),
  },
  {
    name: 'terms',
    launch: { path: '/legal/terms' },
    prepare: ({ page, t }) =>
      page
        .getByRole('heading', { name: t('legal.terms.title') })
        .first()
        .waitFor(),
  },

  {
    name: 'privacy',
    launch: { path: '/legal/privacy' },
    prepare: ({ page, t }) =>
      page.getByText(t('settings.contact'), { exact: true }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'sign-in-offline',
    launch: { path: '/sign-in' },
    async prepare(context) {
      const { page, t } = context;
      await page.getByLabel(t('auth.loginId')).fill('hana@example.com');
      await page.getByLabel(t('auth.password'), { exact: true }).fill('incorrect');
      await goOffline(context);
      await pressButton(context, t('auth.signIn'));
      await waitForText(context, t('auth.connectToSignIn'));
    },
  },
  {
    name: 'reset-sent',
    launch: { path: '/forgot-password' },
    async prepare(context) {
      const { page, t } = context;
      const { email } = await createSceneLogin();
      await page.getByLabel(t('auth.email')).fill(email);
      await pressButton(context, t('auth.resetSubmit'));
      await waitForText(context, t('auth.resetSentTitle'));
    },
  },
];
