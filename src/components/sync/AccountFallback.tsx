import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';
import { useAccountQuery } from '@/hooks/sync/useAccountQuery';

/** `QueryFallback` for the part of a screen that needs the profile or the children. */
export function AccountFallback({ skeleton = null }: { skeleton?: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useAccountQuery();
  const retry = useRetry(query);

  if (query.isLoaded) return null;
  if (isOnline && !query.isError) return skeleton;
  return (
    <Column gap="2">
      <Text color="muted" textAlign="center">
        {t(isOnline ? 'sync.accountLoadFailed' : 'common.offlineMessage')}
      </Text>
      {isOnline && <Button variant="secondary" label={t('common.retry')} onPress={retry} />}
    </Column>
  );
}
