import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { usePointBalance, useUid } from '@/hooks/auth/useSession';

const STEPS = [
  { name: 'find', icon: 'sticker-outline', tone: 'milk' },
  { name: 'scan', icon: 'qrcode-scan', tone: 'primary' },
  { name: 'exchange', icon: 'gift-outline', tone: 'breast' },
] as const;

/** Shown only to guests and to members without points. */
export function EarningSteps() {
  const { t } = useTranslation();
  const uid = useUid();
  const pointBalance = usePointBalance();
  if (uid && pointBalance !== 0) return null;

  return (
    <>
      <SectionHeading>{t('home.stepsTitle')}</SectionHeading>
      <ListCard>
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconBadge name={icon} tone={tone} />}
            title={t(`home.steps.${name}.title`)}
            detail={t(`home.steps.${name}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
