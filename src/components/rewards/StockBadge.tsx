import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { getStockStatus } from '@/domain/rewards/prizes';
import type { Prize } from '@/domain/rewards/schemas';

const STOCK_TONES = { inStock: 'primary', low: 'breast', out: 'danger' } as const;

export function StockBadge({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const status = getStockStatus(prize);
  return (
    <Badge
      tone={STOCK_TONES[status]}
      label={t(`rewards.stock.${status}`, { stock: prize.stock })}
    />
  );
}
