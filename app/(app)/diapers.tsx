import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { ChangeHistoryCard } from '@/components/diapers/ChangeHistoryCard';
import { PackList } from '@/components/diapers/PackList';
import { RecommendationCard } from '@/components/diapers/RecommendationCard';
import { StockCard } from '@/components/diapers/StockCard';
import { ChildStackHeader } from '@/components/log/ChildStackHeader';
import { Screen, ScrollBody } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';

export default function DiapersScreen() {
  const { t } = useTranslation();
  // Packs and their count are private, so a caregiver sees their own.
  const uid = useUid();
  return (
    <Screen header={<ChildStackHeader title={t('diapers.title')} />}>
      <BornChildGate feature="diapers">
        {(child) =>
          uid && (
            <ScrollBody>
              <RecommendationCard uid={uid} child={child} />
              <StockCard uid={uid} />
              <ChangeHistoryCard childId={child.id} />
              <PackList uid={uid} />
            </ScrollBody>
          )
        }
      </BornChildGate>
    </Screen>
  );
}
