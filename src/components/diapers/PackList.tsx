import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  IconBadge,
  ListCard,
  ListRow,
  SectionHeading,
  Text,
} from '@/components/ui';
import type { RegisteredPack } from '@/domain/diapers/schemas';
import { countDaysBetween, getLocalDate } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';
import { useRecentPacks } from '@/hooks/diapers/useRecentPacks';

import { CardFallback } from './CardFallback';

function PackRow({ pack: { product, createdAt } }: { pack: RegisteredPack }) {
  const { t } = useTranslation();
  const { formatDate, selectText } = useFormat();
  const isYearOld = countDaysBetween(getLocalDate(createdAt), useToday()) >= 365;
  const { size, pieceCount } = product;

  return (
    <ListRow
      leading={
        <Column
          aria-hidden
          minWidth={40}
          height={40}
          paddingHorizontal="1"
          alignItems="center"
          justifyContent="center"
          borderRadius="small"
          backgroundColor="primary-tint"
        >
          <Text variant="detailStrong" color="primary">
            {size}
          </Text>
        </Column>
      }
      title={selectText(product.name, product.nameJa)}
      detail={t('diapers.packDetail', { size, pieceCount })}
      trailing={
        <Text variant="label" color="muted">
          {formatDate(createdAt, isYearOld ? 'full' : 'monthDay')}
        </Text>
      }
    />
  );
}

export function PackList({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const query = useRecentPacks(uid);
  const packs = query.data;
  if (!packs) return <CardFallback title={t('diapers.packsTitle')} height={160} query={query} />;

  return (
    <>
      <SectionHeading>{t('diapers.packsTitle')}</SectionHeading>
      <ListCard>
        {packs.map((pack) => (
          <PackRow key={pack.id} pack={pack} />
        ))}
        {packs.length === 0 && (
          <ListRow
            leading={<IconBadge name="qrcode-scan" tone="primary" />}
            title={t('diapers.noPacks')}
            detail={t('diapers.noPacksDetail')}
            onPress={() => router.navigate('/scan')}
          />
        )}
      </ListCard>
      {packs.length > 0 && (
        <Button
          variant="plain"
          label={t('diapers.allPacks')}
          onPress={() => router.navigate('/points')}
        />
      )}
    </>
  );
}
