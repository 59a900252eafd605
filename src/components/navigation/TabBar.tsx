import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningBars } from '@/components/timer/RunningBars';
import { CARD_STYLE, Column, Icon, type IconName, Row, Tappable, Text } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { SHADOWS } from '@/theme/colors';

import { useOpenMemberRoute } from './MemberGate';

const PRELOAD_DELAY_MS = 600;

const ITEM_STYLE = {
  flex: 1,
  minHeight: 60,
  alignItems: 'center',
  justifyContent: 'flex-end',
  gap: '0.5',
  paddingBottom: '1.5',
} as const;

function TabLabel({ label, isSelected }: { label: string; isSelected?: boolean }) {
  return (
    <Text
      variant={isSelected ? 'labelStrong' : 'label'}
      color={isSelected ? 'primary' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
    >
      {label}
    </Text>
  );
}

type TabName = 'index' | 'log' | 'rewards' | 'parents';

interface TabItemProps {
  routeName: TabName;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  navigate(routeName: TabName): void;
}

// Memoized, because the navigator renders the bar several times for each navigation.
const TabItem = memo(function TabItem(props: TabItemProps) {
  const { routeName, icon, selectedIcon, isSelected, navigate } = props;
  const label = useTranslation().t(`common.tabs.${routeName}`);
  return (
    <Tappable
      role="tab"
      label={label}
      isSelected={isSelected}
      onPress={() => navigate(routeName)}
      {...ITEM_STYLE}
    >
      <Column
        width={52}
        height={30}
        alignItems="center"
        justifyContent="center"
        borderRadius="small"
        backgroundColor={isSelected ? 'primary-tint' : 'transparent'}
      >
        <Icon name={isSelected ? selectedIcon : icon} color={isSelected ? 'primary' : 'muted'} />
      </Column>
      <TabLabel label={label} isSelected={isSelected} />
    </Tappable>
  );
});

const ScanItem = memo(function ScanItem() {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  return (
    <Tappable
      role="tab"
      label={t('common.tabs.scan')}
      onPress={() => openMemberRoute('/scan')}
      {...ITEM_STYLE}
    >
      <Column
        width={52}
        height={44}
        marginTop={-14}
        alignItems="center"
        justifyContent="center"
        borderRadius="control"
        backgroundColor="primary"
      >
        <Icon name="qrcode-scan" color="on-primary" size={24} />
      </Column>
      <TabLabel label={t('common.tabs.scan')} />
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { clock } = useServices();

  // The Log is opened most often, so it renders in the background once Home is shown.
  useEffect(
    () => clock.scheduleTimeout(() => navigation.preload('log'), PRELOAD_DELAY_MS),
    [clock, navigation],
  );

  function getItemProps(routeName: TabName) {
    return {
      routeName,
      isSelected: state.routes[state.index]?.name === routeName,
      navigate: navigation.navigate,
    };
  }

  return (
    <Column
      paddingHorizontal="3"
      paddingTop="2"
      paddingBottom={Math.max(insets.bottom, 12)}
      backgroundColor="background"
    >
      <RunningBars />
      <Row role="tablist" {...CARD_STYLE} boxShadow={SHADOWS.floating} paddingHorizontal="1">
        <TabItem {...getItemProps('index')} icon="home-outline" selectedIcon="home" />
        <TabItem {...getItemProps('log')} icon="notebook-outline" selectedIcon="notebook" />
        <ScanItem />
        <TabItem {...getItemProps('rewards')} icon="gift-outline" selectedIcon="gift" />
        <TabItem
          {...getItemProps('parents')}
          icon="heart-multiple-outline"
          selectedIcon="heart-multiple"
        />
      </Row>
    </Column>
  );
}
