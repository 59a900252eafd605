import { useTranslation } from 'react-i18next';

import { Starfish } from '@/components/illustrations/Starfish';
import {
  Column,
  CountUpText,
  Gradient,
  Icon,
  Overline,
  Row,
  SkeletonBlock,
  Text,
} from '@/components/ui';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useJapanToday } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';
import { useNextExpiry } from '@/hooks/rewards/usePoints';

export function BalanceCard({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const pointBalance = usePointBalance();
  const nextExpiry = useNextExpiry(uid);
  const currentYear = useJapanToday().slice(0, 4);

  return (
    <Column padding="4" gap="0.5" borderRadius="card" overflow="hidden">
      <Gradient from="deep-green" to="deep-green-end" />
      <Column position="absolute" top="3.5" right="4" rotate="14deg">
        <Starfish size={70} />
      </Column>
      <Overline color="on-deep">{t('points.yourPoints')}</Overline>
      {pointBalance === null ? (
        <SkeletonBlock width={96} height={50} opacity={0.25} />
      ) : (
        <CountUpText variant="figureLarge" color="on-deep" value={pointBalance} />
      )}
      <Row gap="1.5">
        <Icon name="clock-outline" color="on-deep" size={15} />
        <Text variant="detail" color="on-deep" flex={1}>
          {nextExpiry
            ? t('points.nextExpiry', {
                count: nextExpiry.points,
                date: formatDate(
                  nextExpiry.expiresOn,
                  nextExpiry.expiresOn.startsWith(currentYear) ? 'monthDay' : 'full',
                ),
              })
            : t('points.validity')}
        </Text>
      </Row>
    </Column>
  );
}
