import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Sheet, Tappable, Text } from '@/components/ui';
import { MILK_PRESETS_ML } from '@/domain/log/amounts';
import type { QuickLog } from '@/hooks/log/useQuickLog';
import { useRecentEntries } from '@/hooks/log/useRecentEntries';

const DIAPER_CHOICES = [
  { kind: 'wet', icons: ['water-outline'] },
  { kind: 'dirty', icons: ['emoticon-poop-outline'] },
  { kind: 'both', icons: ['water-outline', 'emoticon-poop-outline'] },
] as const;

interface ChoiceProps {
  childId: string;
  quickLog: QuickLog;
}

function MilkChoices({ childId, quickLog }: ChoiceProps) {
  const { t } = useTranslation();
  const lastAmountMl = useRecentEntries(childId).findLast(
    (entry) => entry.type === 'milk',
  )?.amountMl;
  return (
    <>
      <Row flexWrap="wrap" gap="2">
        {MILK_PRESETS_ML.map((amountMl) => (
          <Tappable
            key={amountMl}
            onPress={() => quickLog.save('milk', { amountMl })}
            flexGrow={1}
            flexBasis="22%"
            minHeight={56}
            justifyContent="center"
            borderRadius="control"
            backgroundColor="milk-tint"
          >
            <Text variant="strong" color="milk" textAlign="center" maxFontSizeMultiplier={1.15}>
              {t('log.milliliters', { amountMl })}
            </Text>
          </Tappable>
        ))}
      </Row>
      {lastAmountMl ? (
        <Button
          label={t('log.sameAsLast', { amountMl: lastAmountMl })}
          onPress={() => quickLog.save('milk', { amountMl: lastAmountMl })}
        />
      ) : null}
    </>
  );
}

function DiaperChoices({ quickLog }: ChoiceProps) {
  const { t } = useTranslation();
  return (
    <Row gap="2" alignItems="stretch">
      {DIAPER_CHOICES.map(({ kind, icons }) => (
        <Tappable
          key={kind}
          label={t(`log.diaperKinds.${kind}`)}
          onPress={() => quickLog.save('diaper', { diaperKind: kind })}
          flex={1}
          minHeight={104}
          alignItems="center"
          justifyContent="center"
          gap="1.5"
          borderRadius="card"
          backgroundColor="points-tint"
        >
          <Row>
            {icons.map((icon) => (
              <Icon key={icon} name={icon} color="points" size={32} />
            ))}
          </Row>
          <Text variant="strong">{t(`log.diaperKinds.${kind}`)}</Text>
        </Tappable>
      ))}
    </Row>
  );
}

/** The one choice that Milk and Diaper ask before saving. */
export function QuickChoices({ type, ...props }: ChoiceProps & { type: 'milk' | 'diaper' }) {
  const { t } = useTranslation();
  return (
    <>
      {type === 'milk' ? <MilkChoices {...props} /> : <DiaperChoices {...props} />}
      <Button
        variant="plain"
        label={t(`log.moreOptions.${type}`)}
        onPress={() => props.quickLog.openEditor(type)}
      />
    </>
  );
}

export function QuickChoiceSheet(props: ChoiceProps) {
  const { t } = useTranslation();
  const { choiceType, closeChoice } = props.quickLog;
  if (!choiceType) return null;
  return (
    <Sheet title={t(`log.choiceTitles.${choiceType}`)} onClose={closeChoice}>
      <QuickChoices type={choiceType} {...props} />
    </Sheet>
  );
}
