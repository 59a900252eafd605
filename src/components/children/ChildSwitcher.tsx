import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Icon, Row, Sheet, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildActions } from '@/hooks/children/useChildActions';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

import { ChildAvatar } from './ChildAvatar';
import { ChildOption } from './ChildOption';

function SwitcherSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { children, activeChild } = useChildren();
  const { selectChild } = useChildActions();

  function openRoute(path: string): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet title={t('children.switcherTitle')} onClose={onClose}>
      <Column role="radiogroup">
        {children.map((child) => (
          <ChildOption
            key={child.id}
            child={child}
            isActive={child.id === activeChild?.id}
            onPress={() => {
              onClose();
              selectChild(child.id);
            }}
          />
        ))}
      </Column>
      <Column gap="1">
        <Button
          variant="secondary"
          icon="plus"
          label={t('children.add')}
          onPress={() => openRoute('/children/new')}
        />
        <Button
          variant="plain"
          label={t('children.manage')}
          onPress={() => openRoute('/children')}
        />
      </Column>
    </Sheet>
  );
}

function ChildTitle({ child }: { child: Child }) {
  const { getChildName, getAgeText } = useChildText();
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <Row gap="1">
        <Text
          variant={isNarrow ? 'subtitle' : 'title'}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          flexShrink={1}
        >
          {getChildName(child)}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Row>
      <Text variant={isNarrow ? 'label' : 'body'} color="muted" maxFontSizeMultiplier={1.1}>
        {getAgeText(child)}
      </Text>
    </>
  );
}

function ChildChip({ child }: { child: Child }) {
  const { getChildName } = useChildText();
  return (
    <Row
      gap="2"
      minHeight={TOUCH_TARGET}
      paddingLeft="1.5"
      paddingRight="2.5"
      borderRadius="pill"
      borderWidth={1}
      borderColor="border"
      backgroundColor="surface"
    >
      <ChildAvatar child={child} size={30} />
      <Text variant="detailStrong" numberOfLines={1} flexShrink={1}>
        {getChildName(child)}
      </Text>
      <Icon name="chevron-down" color="muted" size={18} />
    </Row>
  );
}

/** Shows the active child and opens the choice of another. Renders nothing without a child. */
export function ChildSwitcher({ variant }: { variant: 'title' | 'chip' }) {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  const { getChildName, getAgeText } = useChildText();
  const [isOpen, setIsOpen] = useState(false);

  if (!activeChild) return null;
  return (
    <>
      <Tappable
        label={t('children.switcherLabel', {
          name: getChildName(activeChild),
          age: getAgeText(activeChild),
        })}
        onPress={() => setIsOpen(true)}
        alignSelf={variant === 'title' ? 'flex-start' : 'center'}
        flexShrink={1}
        maxWidth="100%"
      >
        {variant === 'title' ? (
          <ChildTitle child={activeChild} />
        ) : (
          <ChildChip child={activeChild} />
        )}
      </Tappable>
      {isOpen && <SwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
