import { useTranslation } from 'react-i18next';

import type { InboxItem } from '@/domain/notifications/inbox';
import { useFormat } from '@/hooks/common/useFormat';

const ORDER_TITLE_KEYS = {
  shipped: 'notifications.orderShipped',
  delivered: 'notifications.orderDelivered',
  cancelled: 'notifications.orderCancelled',
} as const;

export function useNotificationText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber, selectText } = useFormat();

  function getExpiryText({ points, expiresOn }: { points: number; expiresOn: string }) {
    return {
      title: t('notifications.expiryTitle', {
        count: points,
        points: formatNumber(points),
        date: formatDate(expiresOn, 'monthDay'),
      }),
      body: t('notifications.expiryBody'),
    };
  }

  function getItemText(item: InboxItem): { label: string; title: string; body: string } {
    switch (item.kind) {
      case 'campaign': {
        const { title, summary } = item.campaign;
        return { label: t('notifications.kindCampaign'), title, body: summary };
      }
      case 'order':
        return {
          label: t('notifications.kindOrder'),
          title: t(ORDER_TITLE_KEYS[item.state]),
          body: selectText(item.order.prizeTitle, item.order.prizeTitleJa),
        };
      case 'expiry':
        return { label: t('notifications.kindExpiry'), ...getExpiryText(item.expiry) };
    }
  }

  return { getExpiryText, getItemText };
}
