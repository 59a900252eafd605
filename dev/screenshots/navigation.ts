import type { Scene } from '../browser/scenes';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    launch: { path: '/missing' },
    prepare: ({ page, t }) => page.getByText(t('common.notFoundTitle')).waitFor(),
  },
];
