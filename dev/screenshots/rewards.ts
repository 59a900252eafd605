import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene } from '../browser/scenes';
import { goOffline, pressButton, waitForText } from './support/actions';
import { createEmptyScene, createFallbackScenes } from './support/fallbackScenes';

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
    prepare: ({ page }) => page.waitForFunction('document.querySelector("input")?.value'),
  },
  {
    name: 'history',
    launch: { path: '/points', login },
    prepare: ({ page, t }) => page.getByText(t('points.kinds.earn')).first().waitFor(),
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

  {
    name: 'none-affordable',
    launch: { path: '/rewards', login: getTestLogin('zero') },
    async prepare(context) {
      await context.page.getByRole('radio', { name: context.t('rewards.affordable') }).click();
      await waitForText(context, context.t('rewards.noneAffordable'));
    },
  },
  {
    name: 'prize-guest',
    launch: { path: '/prizes/rakko-plush' },
    prepare: (context) => waitForText(context, context.t('rewards.shippingTitle')),
  },
  {
    name: 'prize-cached',
    launch: { path: '/prizes/bib', login },
    async prepare(context) {
      await waitForText(context, context.t('rewards.shippingTitle'));
      await goOffline(context);
    },
  },
  {
    name: 'prize-unavailable',
    launch: { path: '/prizes/withdrawn' },
    prepare: (context) => waitForText(context, context.t('failure.prizeUnavailable')),
  },
  {
    name: 'exchange-errors',
    launch: { path: '/exchange/bib', login: getTestLogin('zero') },
    async prepare(context) {
      await pressButton(context, context.t('rewards.confirmExchange'));
      await waitForText(context, context.t('validation.phoneInvalid'));
    },
  },
  {
    name: 'history-empty',
    launch: async () => ({ path: '/points', login: await createSceneMember() }),
    prepare: (context) => waitForText(context, context.t('points.emptyTitle')),
  },
  {
    name: 'order-not-found',
    launch: { path: '/orders/missing', login },
    hasFailedRequest: true,
    prepare: (context) => waitForText(context, context.t('failure.orderNotFound')),
  },
  createEmptyScene('prizes', { path: '/rewards', login, collectionId: 'prizes' }, (context) =>
    waitForText(context, context.t('rewards.noPrizes')),
  ),
  ...createFallbackScenes('prizes', { path: '/rewards', login }),
  ...createFallbackScenes('prize', { path: '/prizes/bib' }),
  ...createFallbackScenes('history', { path: '/points', login }),
  ...createFallbackScenes('orders', { path: '/orders', login }),
  ...createFallbackScenes('order', { path: '/orders/missing', login }),
];
