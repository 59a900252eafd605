import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Chip, IconButton, TabHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

/** On a narrower screen, labelled links would crowd out the child's name. */
const LABELLED_LINKS_MIN_WIDTH = 375;

export function LogHeader() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  const { width, fontScale } = useWindowDimensions();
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
  ] as const;

  return (
    <TabHeader title={activeChild ? <ChildSwitcher variant="title" /> : t('common.tabs.log')}>
      <SyncIndicator />
      {links.map(({ path, icon, name, label }) => {
        const open = () => router.navigate(path);
        return width < LABELLED_LINKS_MIN_WIDTH * fontScale ? (
          <IconButton key={path} icon={icon} label={name} onPress={open} />
        ) : (
          <Chip key={path} icon={icon} label={label} accessibleName={name} onPress={open} />
        );
      })}
    </TabHeader>
  );
}
