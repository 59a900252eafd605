import { getTestLogin, type Scene } from '../browser/scenes';

export const scenes: Scene[] = [
  {
    name: 'guest',
    prepare: ({ page, t }) => page.getByText(t('auth.bannerTitle')).waitFor(),
  },
  {
    name: 'member',
    launch: { login: getTestLogin('hana') },
    // The progress bar appears last: it needs both the balance and the prizes.
    prepare: ({ page }) => page.getByRole('button').getByRole('progressbar').waitFor(),
  },
];
