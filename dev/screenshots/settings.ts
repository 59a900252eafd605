import { getTestLogin, type Scene } from '../browser/scenes';

export const scenes: Scene[] = [
  {
    name: 'member',
    launch: { path: '/settings', login: getTestLogin('hana') },
    prepare: ({ page }) => page.getByText('hana@example.com').waitFor(),
  },
];
