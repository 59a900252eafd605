import { useTranslation } from 'react-i18next';

import { ENTRY_BADGES, WAKE_ICON } from '@/components/log/entryAppearance';
import { QuickChoiceSheet } from '@/components/log/QuickChoiceSheet';
import { Icon, type IconName, Row, Tappable, Text } from '@/components/ui';
import { useCareStatusText } from '@/hooks/log/useCareStatusText';
import { useQuickLog } from '@/hooks/log/useQuickLog';
import type { Tone } from '@/theme/colors';

interface TileProps {
  name: IconName;
  tone: Tone;
  title: string;
  statusText: string;
  onPress(): void;
}

function Tile({ name, tone, title, statusText, onPress }: TileProps) {
  return (
    <Tappable
      label={`${title}, ${statusText}`}
      onPress={onPress}
      flex={1}
      minHeight={88}
      paddingVertical="3"
      paddingLeft="2.5"
      paddingRight="0.5"
      borderRadius="card"
      backgroundColor={`${tone}-tint`}
    >
      <Icon name={name} color={tone} size={24} />
      <Text variant="strong" marginTop="0.5" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.05}>
        {statusText}
      </Text>
    </Tappable>
  );
}

/** The time since the last sleep, feed and diaper. A tap logs the next one. */
export function CareTiles({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const quickLog = useQuickLog(childId);
  const statusTexts = useCareStatusText(childId);

  return (
    <Row gap="2" alignItems="stretch">
      {(['sleep', 'milk', 'diaper'] as const).map((type) => (
        <Tile
          key={type}
          {...ENTRY_BADGES[type]}
          title={t(`log.buttons.${type}`)}
          {...(type === 'sleep' && quickLog.openSleep && { name: WAKE_ICON, title: t('log.wake') })}
          statusText={statusTexts[type]}
          onPress={() => quickLog.start(type)}
        />
      ))}
      <QuickChoiceSheet childId={childId} quickLog={quickLog} />
    </Row>
  );
}
