import type { Content } from '../content/schemas';
import type { Order } from '../rewards/schemas';
import { addCalendarDays, getLocalDayStart } from '../time/calendar';
import { POINTS_PATH } from './delivery';
import { EXPIRY_NOTICE_DAY_COUNT } from './reminders';

const ORDER_UPDATE_DAY_COUNT = 60;
const MAX_READ_ID_COUNT = 200;

type CampaignSummary = Pick<Content, 'id' | 'title' | 'summary' | 'publishedAt'>;
type OrderSummary = Pick<Order, 'id' | 'state' | 'updatedAt' | 'prizeTitle' | 'prizeTitleJa'>;
type PointExpiry = { expiresOn: string; points: number };

export type InboxItem = { id: string; createdAt: number; path: string } & (
  | { kind: 'campaign'; campaign: CampaignSummary }
  | { kind: 'order'; order: OrderSummary; state: Exclude<Order['state'], 'placed'> }
  | { kind: 'expiry'; expiry: PointExpiry }
);

interface InboxSources {
  campaigns: CampaignSummary[];
  orders: OrderSummary[];
  expiry: PointExpiry | null;
}

function createCampaignItem(campaign: CampaignSummary): InboxItem {
  const { id, publishedAt: createdAt } = campaign;
  return { kind: 'campaign', id: `campaign/${id}`, createdAt, path: `/content/${id}`, campaign };
}

/** The ID holds the state, so that each change of state is unread again. */
function listOrderItems(order: OrderSummary, today: string): InboxItem[] {
  const { id, state, updatedAt: createdAt } = order;
  const oldestAt = getLocalDayStart(addCalendarDays(today, -ORDER_UPDATE_DAY_COUNT));
  if (state === 'placed' || createdAt < oldestAt) return [];
  const path = `/orders/${id}`;
  return [{ kind: 'order', id: `order/${id}/${state}`, createdAt, path, order, state }];
}

function listExpiryItems(expiry: PointExpiry, today: string): InboxItem[] {
  const noticeDate = addCalendarDays(expiry.expiresOn, -EXPIRY_NOTICE_DAY_COUNT);
  if (today < noticeDate) return [];
  const id = `expiry/${expiry.expiresOn}`;
  const createdAt = getLocalDayStart(noticeDate);
  return [{ kind: 'expiry', id, createdAt, path: POINTS_PATH, expiry }];
}

/** Newest first. */
export function buildInbox({ campaigns, orders, expiry }: InboxSources, today: string) {
  return [
    ...campaigns.map(createCampaignItem),
    ...orders.flatMap((order) => listOrderItems(order, today)),
    ...(expiry ? listExpiryItems(expiry, today) : []),
  ].sort((first, second) => second.createdAt - first.createdAt);
}

/** Keeps the most recently read IDs, so that the stored list stays bounded. */
export function addReadIds(readIds: string[], newIds: string[]): string[] {
  return [...new Set([...newIds, ...readIds])].slice(0, MAX_READ_ID_COUNT);
}
