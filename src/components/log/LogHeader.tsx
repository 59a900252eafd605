import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { TabHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

export function LogHeader() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  return (
    <TabHeader title={activeChild ? <ChildSwitcher variant="title" /> : t('common.tabs.log')}>
      <SyncIndicator />
    </TabHeader>
  );
}
