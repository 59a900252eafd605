import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, IconBadge, ListRow } from '@/components/ui';
import { isStockLow } from '@/domain/diapers/stock';
import { useDiaperStock } from '@/hooks/diapers/useDiaperStock';
import { useStockText } from '@/hooks/diapers/useStockText';

/** Renders nothing unless the diapers run out within 3 days. */
export function DiaperStockNote() {
  const { t } = useTranslation();
  const stock = useDiaperStock();
  const getStockText = useStockText();
  if (!stock || !isStockLow(stock)) return null;

  const { title, detail } = getStockText(stock);
  return (
    <Card paddingVertical="0.5" paddingHorizontal="3.5">
      <ListRow
        leading={<IconBadge name="package-variant" tone="points" />}
        title={
          stock.remainingCount === 0
            ? title
            : t('diapers.lowTitle', { count: stock.remainingCount })
        }
        detail={detail}
        onPress={() => router.navigate('/diapers')}
      />
    </Card>
  );
}
