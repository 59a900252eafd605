import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GrowthBanner } from '@/components/growth/GrowthBanner';
import {
  CARD_STYLE,
  IconBadge,
  type IconName,
  ListCard,
  ListRow,
  Row,
  ScrollBody,
  SectionHeading,
  Tappable,
  Text,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useToday } from '@/hooks/common/useClock';
import { useDaySummaryShare } from '@/hooks/reports/useDaySummaryShare';
import type { Tone } from '@/theme/colors';

function Tile({ name, icon, tone }: { name: 'health' | 'report'; icon: IconName; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <Tappable
      onPress={() => router.navigate(`/${name}`)}
      {...CARD_STYLE}
      flex={1}
      gap="0.5"
      padding="3.5"
    >
      <IconBadge name={icon} tone={tone} />
      <Text variant="strong" marginTop="2">
        {t(`records.${name}`)}
      </Text>
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.1}>
        {t(`records.${name}Detail`)}
      </Text>
    </Tappable>
  );
}

export function RecordsHub({ child }: { child: Child }) {
  const { t } = useTranslation();
  const today = useToday();
  const { shareDaySummary } = useDaySummaryShare();

  return (
    <ScrollBody>
      <GrowthBanner child={child} />
      <Row gap="3" alignItems="stretch">
        <Tile name="health" icon="heart-pulse" tone="breast" />
        <Tile name="report" icon="file-document-outline" tone="milk" />
      </Row>
      <SectionHeading>{t('records.shareHeading')}</SectionHeading>
      <ListCard>
        <ListRow
          title={t('records.shareToday')}
          detail={t('records.shareTodayDetail')}
          leading={<IconBadge name="message-text-outline" tone="points" />}
          onPress={() => shareDaySummary(child.id, today)}
        />
        <ListRow
          title={t('records.family')}
          detail={t('records.familyDetail')}
          leading={<IconBadge name="account-heart-outline" tone="sleep" />}
          onPress={() =>
            router.navigate({ pathname: '/children/caregivers', params: { childId: child.id } })
          }
        />
      </ListCard>
      <SectionHeading>{t('records.dataHeading')}</SectionHeading>
      <ListCard>
        <ListRow
          title={t('records.export')}
          detail={t('records.exportDetail')}
          leading={<IconBadge name="tray-arrow-up" tone="bath" />}
          onPress={() => router.navigate('/export')}
        />
        <ListRow
          title={t('records.import')}
          detail={t('records.importDetail')}
          leading={<IconBadge name="tray-arrow-down" tone="bath" />}
          onPress={() => router.navigate('/import')}
        />
      </ListCard>
    </ScrollBody>
  );
}
