import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconBadge, Row, Sheet, Tappable, Text } from '@/components/ui';
import { listOtherTypes } from '@/domain/log/quickButtons';
import type { EntryType } from '@/domain/log/schemas';
import { usePreferences } from '@/hooks/common/usePreferences';
import { openNewEntryEditor, useQuickLog } from '@/hooks/log/useQuickLog';

import { ENTRY_BADGES, MORE_BADGE, WAKE_ICON } from './entryAppearance';
import { QUICK_BUTTON_STYLE, QuickButtonBar, QuickButtonFace } from './QuickButtonBar';
import { QuickChoices } from './QuickChoiceSheet';

interface QuickButtonsProps {
  childId: string;
  /** The day being shown when it is not today. A button then opens the editor on that day. */
  pastDate: string | null;
}

export function QuickButtons({ childId, pastDate }: QuickButtonsProps) {
  const { t } = useTranslation();
  const quickLog = useQuickLog(childId);
  const { quickButtons } = usePreferences().preferences;
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const { choiceType } = quickLog;

  function getAppearance(type: EntryType, labelSet: 'buttons' | 'types') {
    const isWake = type === 'sleep' && quickLog.openSleep !== null && !pastDate;
    if (isWake) return { ...ENTRY_BADGES.sleep, name: WAKE_ICON, label: t('log.wake') };
    return { ...ENTRY_BADGES[type], label: t(`log.${labelSet}.${type}`) };
  }

  function startEntry(type: EntryType): void {
    setIsMoreOpen(false);
    if (pastDate) openNewEntryEditor(type, pastDate);
    else quickLog.start(type);
  }

  function closeSheet(): void {
    setIsMoreOpen(false);
    quickLog.closeChoice();
  }

  function openButtonEditor(): void {
    closeSheet();
    router.navigate('/quick-buttons');
  }

  function renderOtherTypes() {
    return (
      <>
        <Row flexWrap="wrap" rowGap="4" alignItems="flex-start" paddingVertical="1">
          {listOtherTypes(quickButtons).map((type) => {
            const { label, ...badge } = getAppearance(type, 'types');
            return (
              <Tappable
                key={type}
                label={label}
                onPress={() => startEntry(type)}
                width="25%"
                alignItems="center"
                gap="1.5"
              >
                <IconBadge {...badge} size={56} />
                <Text
                  variant="label"
                  textAlign="center"
                  maxFontSizeMultiplier={1.1}
                  marginHorizontal={-6}
                >
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </Row>
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('log.quickButtons.edit')}
          onPress={openButtonEditor}
        />
      </>
    );
  }

  return (
    <QuickButtonBar>
      {quickButtons.map((type) => {
        const appearance = getAppearance(type, 'buttons');
        return (
          <Tappable
            key={type}
            label={appearance.label}
            onPress={() => startEntry(type)}
            {...QUICK_BUTTON_STYLE}
          >
            <QuickButtonFace {...appearance} />
          </Tappable>
        );
      })}
      <Tappable label={t('log.more')} onPress={() => setIsMoreOpen(true)} {...QUICK_BUTTON_STYLE}>
        <QuickButtonFace {...MORE_BADGE} label={t('log.more')} />
      </Tappable>
      {/* One sheet for both steps, because iOS cannot present a modal while it dismisses another. */}
      {(choiceType || isMoreOpen) && (
        <Sheet title={t(`log.choiceTitles.${choiceType ?? 'more'}`)} onClose={closeSheet}>
          {choiceType ? (
            <QuickChoices type={choiceType} childId={childId} quickLog={quickLog} />
          ) : (
            renderOtherTypes()
          )}
        </Sheet>
      )}
    </QuickButtonBar>
  );
}
