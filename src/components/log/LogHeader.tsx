import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Icon, Row, TabHeader, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

export function LogHeader() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  const links = [
    {
      path: '/sleep',
      icon: 'chart-timeline',
      label: t('log.totals.sleep'),
      name: t('sleep.title'),
    },
    {
      path: '/diapers',
      icon: 'chart-bar',
      label: t('log.totals.diapers'),
      name: t('log.diaperHistory'),
    },
    {
      path: '/records',
      icon: 'dots-horizontal-circle-outline',
      label: t('log.records'),
      name: t('log.recordsName'),
    },
  ] as const;

  return (
    <TabHeader title={activeChild ? <ChildSwitcher variant="title" /> : t('common.tabs.log')}>
      <Row gap="1" marginRight={-4}>
        <SyncIndicator />
        {links.map(({ path, icon, name, label }) => (
          <Tappable
            key={path}
            label={name}
            onPress={() => router.navigate(path)}
            minWidth={TOUCH_TARGET}
            minHeight={TOUCH_TARGET}
            paddingHorizontal="1"
            alignItems="center"
            justifyContent="center"
            gap="0.5"
          >
            <Icon name={icon} color="primary" />
            <Text variant="label" maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Tappable>
        ))}
      </Row>
    </TabHeader>
  );
}
