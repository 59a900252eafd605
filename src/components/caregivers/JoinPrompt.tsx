import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow } from '@/components/ui';
import { JOIN_PATH } from '@/domain/caregivers/routes';

/** Shown beside "Add a child", so that a partner does not create a second profile of one child. */
export function JoinPrompt() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge name="account-heart-outline" tone="primary" />}
        title={t('caregivers.join.title')}
        detail={t('caregivers.join.prompt')}
        onPress={() => router.navigate(JOIN_PATH)}
      />
    </ListCard>
  );
}
