import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { ChangeHistoryCard } from '@/components/diapers/ChangeHistoryCard';
import { PackList } from '@/components/diapers/PackList';
import { RecommendationCard } from '@/components/diapers/RecommendationCard';
import { StockCard } from '@/components/diapers/StockCard';
import { Screen, ScrollBody, StackHeader } from '@/components/ui';

export default function DiapersScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('diapers.title')} />}>
      <BornChildGate feature="diapers">
        {(child) => (
          <ScrollBody>
            <RecommendationCard child={child} />
            <StockCard uid={child.userId} />
            <ChangeHistoryCard childId={child.id} />
            <PackList uid={child.userId} />
          </ScrollBody>
        )}
      </BornChildGate>
    </Screen>
  );
}
