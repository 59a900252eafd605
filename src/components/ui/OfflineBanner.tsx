import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/common/useNetwork';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row
      aria-live="polite"
      gap="1.5"
      justifyContent="center"
      marginHorizontal="4"
      marginBottom="2"
      padding="1.5"
      borderRadius="small"
      backgroundColor="surface-tint"
    >
      <Icon name="cloud-off-outline" size={15} color="muted" />
      <Text variant="label" color="muted" flexShrink={1}>
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}
