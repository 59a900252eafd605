import { blockBackend } from '../browser/openApp';
import { getTestLogin, type Scene } from '../browser/scenes';

const login = getTestLogin('hana');

export const scenes: Scene[] = [
  {
    name: 'prizes',
    launch: { path: '/rewards', login },
    prepare: ({ page, t }) => page.getByText(t('rewards.stock.inStock')).first().waitFor(),
  },
  {
    name: 'prizes-guest',
    launch: { path: '/rewards' },
    prepare: ({ page, t }) => page.getByText(t('rewards.stock.inStock')).first().waitFor(),
  },
  {
    name: 'prize',
    launch: { path: '/prizes/bib', login: getTestLogin('fifty') },
    prepare: ({ page, t }) => page.getByText(t('rewards.pointsNeeded', { count: 30 })).waitFor(),
  },
  {
    name: 'exchange',
    launch: { path: '/exchange/bib', login },
    prepare: ({ page, t }) => page.getByText(t('rewards.shippingAddress')).waitFor(),
  },
  {
    name: 'history',
    launch: { path: '/points', login },
    prepare: ({ page, t }) => page.getByText(t('points.kinds.earn')).first().waitFor(),
  },
  {
    name: 'history-error',
    launch: { path: '/rewards', login },
    async prepare({ page, t }) {
      await page.getByText(t('rewards.stock.inStock')).first().waitFor();
      await blockBackend(page);
      await page
        .getByRole('button', { name: t('rewards.history') })
        .last()
        .click();
      await page.getByText(t('common.loadErrorTitle')).waitFor();
    },
  },
  {
    name: 'orders',
    launch: { path: '/orders', login },
    prepare: ({ page, t }) => page.getByText(t('orders.states.placed')).waitFor(),
  },
  {
    name: 'orders-empty',
    launch: { path: '/orders', login: getTestLogin('zero') },
    prepare: ({ page, t }) => page.getByText(t('orders.emptyTitle')).waitFor(),
  },
  {
    name: 'order',
    launch: { path: '/orders', login },
    prepare: ({ page, t }) => page.getByText(t('orders.states.shipped')).click(),
  },
  {
    name: 'order-cancel',
    launch: { path: '/orders', login },
    async prepare({ page, t }) {
      await page.getByText(t('orders.states.placed')).click();
      await page.getByRole('button', { name: t('orders.cancel') }).click();
    },
  },
];
