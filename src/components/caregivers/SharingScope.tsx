import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow, SectionHeading } from '@/components/ui';

const TOPICS = [
  { name: 'log', icon: 'notebook-outline', tone: 'sleep' },
  { name: 'profile', icon: 'baby-face-outline', tone: 'breast' },
  { name: 'private', icon: 'lock-outline', tone: 'points' },
] as const;

export function SharingScope() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('caregivers.scope.title')}</SectionHeading>
      <ListCard>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconBadge name={icon} tone={tone} />}
            title={t(`caregivers.scope.${name}.title`)}
            detail={t(`caregivers.scope.${name}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
