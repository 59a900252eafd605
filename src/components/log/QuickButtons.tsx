import { useTranslation } from 'react-i18next';

import { IconBadge, Row, Tappable, Text } from '@/components/ui';
import { entryTypeSchema } from '@/domain/log/schemas';
import { useQuickLog } from '@/hooks/log/useQuickLog';

import { ENTRY_BADGES, WAKE_ICON } from './entryAppearance';
import { QuickChoiceSheet } from './QuickChoiceSheet';

interface QuickButtonsProps {
  childId: string;
  /** The day being shown when it is not today. A button then opens the editor on that day. */
  pastDate: string | null;
}

export function QuickButtons({ childId, pastDate }: QuickButtonsProps) {
  const { t } = useTranslation();
  const quickLog = useQuickLog(childId);

  return (
    <Row
      paddingHorizontal="1.5"
      paddingTop="2.5"
      paddingBottom="1"
      borderTopWidth={1}
      borderColor="border"
    >
      {entryTypeSchema.options.map((type) => {
        const isWake = type === 'sleep' && quickLog.openSleep !== null && !pastDate;
        const label = isWake ? t('log.wake') : t(`log.buttons.${type}`);
        return (
          <Tappable
            key={type}
            label={label}
            onPress={() => (pastDate ? quickLog.openEditor(type, pastDate) : quickLog.start(type))}
            flex={1}
            alignItems="center"
            gap="1"
          >
            <IconBadge {...ENTRY_BADGES[type]} {...(isWake && { name: WAKE_ICON })} size={42} />
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Tappable>
        );
      })}
      <QuickChoiceSheet childId={childId} quickLog={quickLog} />
    </Row>
  );
}
