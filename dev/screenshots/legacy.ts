import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { Scene } from '../browser/scenes';
import { seedLegacyMember } from '../seed/legacy';
import { TEST_PASSWORD } from '../seed/samples';

export const scenes: Scene[] = [
  {
    name: 'carried-over',
    launch: { path: '/sign-in' },
    async prepare({ page, t }) {
      const memberId = `DK-${randomUUID().slice(0, 8)}`;
      await seedLegacyMember(getFirestore(), { source: 'program', memberId, pointBalance: 1280 });
      await page.getByLabel(t('auth.loginId')).fill(memberId);
      await page.getByLabel(t('auth.password'), { exact: true }).fill(TEST_PASSWORD);
      await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
      await page.getByLabel(t('auth.nickname')).fill('mikan');
      await page.getByRole('button', { name: t('auth.prefecture') }).click();
      await page.getByRole('radio', { name: t('prefectures.01') }).click();
      await page.getByRole('checkbox', { name: t('auth.acceptTerms') }).click();
      await page.getByRole('button', { name: t('auth.completeSubmit') }).click();
      await page.getByText('1,280').filter({ visible: true }).last().waitFor();
    },
  },
  {
    name: 'password-help',
    launch: { path: '/forgot-password' },
    prepare: ({ page, t }) =>
      page.getByText(t('settings.contact'), { exact: true }).scrollIntoViewIfNeeded(),
  },
];
