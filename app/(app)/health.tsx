import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { HEALTH_TYPES, HealthHistory, type HealthType } from '@/components/health/HealthHistory';
import { ChildStackHeader } from '@/components/log/ChildStackHeader';
import { Button, Column, Screen, SegmentedControl } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { openNewEntryEditor } from '@/hooks/log/useQuickLog';

export default function HealthScreen() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  const [type, setType] = useState<HealthType>('temperature');

  return (
    <Screen
      header={<ChildStackHeader title={t('health.title')} />}
      footer={
        activeChild?.birthDate ? (
          <Button
            icon="plus"
            label={t(`health.${type}.add`)}
            onPress={() => openNewEntryEditor(type)}
          />
        ) : null
      }
    >
      <BornChildGate feature="health">
        {(child) => (
          <>
            <Column paddingHorizontal="4" paddingBottom="2">
              <SegmentedControl
                options={HEALTH_TYPES.map((value) => ({ value, label: t(`health.${value}.tab`) }))}
                value={type}
                onChange={setType}
              />
            </Column>
            <HealthHistory child={child} type={type} />
          </>
        )}
      </BornChildGate>
    </Screen>
  );
}
