import { useTranslation } from 'react-i18next';

import { RoomList } from '@/components/chat/RoomList';
import { SafetySection } from '@/components/chat/SafetySection';
import { MapEntryCard } from '@/components/map/MapEntryCard';
import { Screen, ScrollBody, TabHeader } from '@/components/ui';

export default function ParentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.parents')} />}>
      <ScrollBody>
        <MapEntryCard />
        <RoomList />
        <SafetySection />
      </ScrollBody>
    </Screen>
  );
}
