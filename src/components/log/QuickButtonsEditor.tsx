import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  Button,
  Column,
  IconBadge,
  IconButton,
  ListCard,
  ListCardSegment,
  ListRow,
  Row,
  ScrollBody,
  SectionHeading,
  Text,
} from '@/components/ui';
import {
  DEFAULT_QUICK_BUTTONS,
  listOtherTypes,
  MAX_QUICK_BUTTON_COUNT,
  moveQuickButton,
} from '@/domain/log/quickButtons';
import type { EntryType } from '@/domain/log/schemas';
import { usePreferences } from '@/hooks/common/usePreferences';

import { ENTRY_BADGES } from './entryAppearance';

/** Every change is stored at once. */
export function QuickButtonsEditor() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { quickButtons } = preferences;
  const isFull = quickButtons.length >= MAX_QUICK_BUTTON_COUNT;
  const isDefault = quickButtons.join() === DEFAULT_QUICK_BUTTONS.join();
  const setButtons = (types: EntryType[]) => updatePreferences({ quickButtons: types });

  function moveButton(type: EntryType, toIndex: number): void {
    setButtons(moveQuickButton(quickButtons, type, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('log.quickButtons.moved', { name: t(`log.types.${type}`), position: toIndex + 1 }),
    );
  }

  function renderChosenRow(type: EntryType, index: number) {
    const name = t(`log.types.${type}`);
    const isFirst = index === 0;
    const isLast = index === quickButtons.length - 1;
    return (
      <ListCardSegment key={type} isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={name}
          leading={<IconBadge {...ENTRY_BADGES[type]} size={32} />}
          trailing={
            <Row marginLeft={-12} marginRight={-12} marginVertical={-4}>
              <IconButton
                variant="plain"
                icon="arrow-up"
                label={t('log.quickButtons.moveUp', { name })}
                isDisabled={isFirst}
                onPress={() => moveButton(type, index - 1)}
              />
              <IconButton
                variant="plain"
                icon="arrow-down"
                label={t('log.quickButtons.moveDown', { name })}
                isDisabled={isLast}
                onPress={() => moveButton(type, index + 1)}
              />
              <IconButton
                variant="plain"
                icon="minus-circle-outline"
                label={t('log.quickButtons.remove', { name })}
                isDisabled={isFirst && isLast}
                onPress={() => setButtons(quickButtons.filter((button) => button !== type))}
              />
            </Row>
          }
        />
      </ListCardSegment>
    );
  }

  function renderOtherRow(type: EntryType) {
    const name = t(`log.types.${type}`);
    return (
      <ListRow
        key={type}
        title={name}
        leading={<IconBadge {...ENTRY_BADGES[type]} size={32} />}
        trailing={
          <IconButton
            variant="plain"
            icon="plus-circle-outline"
            label={t('log.quickButtons.add', { name })}
            isDisabled={isFull}
            marginRight={-12}
            marginVertical={-4}
            onPress={() => setButtons([...quickButtons, type])}
          />
        }
      />
    );
  }

  return (
    <ScrollBody>
      <SectionHeading>
        {t('log.quickButtons.chosen', {
          chosenCount: quickButtons.length,
          maxCount: MAX_QUICK_BUTTON_COUNT,
        })}
      </SectionHeading>
      <Column>{quickButtons.map(renderChosenRow)}</Column>
      <SectionHeading>{t('log.quickButtons.others')}</SectionHeading>
      <Text variant="detail" color="muted" aria-live="polite" marginTop={-8}>
        {t(isFull ? 'log.quickButtons.fullHint' : 'log.quickButtons.addHint')}
      </Text>
      <ListCard>{listOtherTypes(quickButtons).map(renderOtherRow)}</ListCard>
      {!isDefault && (
        <Button
          variant="plain"
          label={t('log.quickButtons.reset')}
          onPress={() => setButtons(DEFAULT_QUICK_BUTTONS)}
        />
      )}
    </ScrollBody>
  );
}
