import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/components/ui';
import { getExpiredRefundPoints } from '@/domain/points/expiry';
import type { Order } from '@/domain/rewards/schemas';
import { useJapanToday } from '@/hooks/common/useClock';
import { useToast } from '@/hooks/common/useToast';
import { useCancelOrder } from '@/hooks/rewards/useOrders';

export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const expiredPoints = getExpiredRefundPoints(order.lotSpends, useJapanToday());
  const cancelOrder = useCancelOrder(order.userId, order.id, () => {
    setIsConfirming(false);
    showSuccess(t('orders.cancelled'));
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t('orders.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('orders.cancelTitle')}
          message={t('orders.cancelMessage', { count: order.cost - expiredPoints })}
          confirmLabel={t('orders.cancelConfirm')}
          cancelLabel={t('orders.keep')}
          isBusy={cancelOrder.isBusy}
          errorMessage={cancelOrder.failureText}
          onConfirm={cancelOrder.run}
          onClose={() => setIsConfirming(false)}
        >
          {expiredPoints > 0 && (
            <Notice
              tone="points"
              icon="clock-outline"
              title={t('orders.expiredRefund', { count: expiredPoints })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
