import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { HEALTH_TYPES, HealthHistory, type HealthType } from '@/components/health/HealthHistory';
import { Button, Column, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { openNewEntryEditor } from '@/hooks/log/useQuickLog';

export default function HealthScreen() {
  const { t } = useTranslation();
  const { children, activeChild } = useChildren();
  const { getChildName } = useChildText();
  const [type, setType] = useState<HealthType>('temperature');
  const title =
    activeChild && children.length > 1
      ? t('health.titleWithName', { name: getChildName(activeChild) })
      : t('health.title');

  return (
    <Screen
      header={<StackHeader title={title} />}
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
      <BornChildGate feature="log">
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
