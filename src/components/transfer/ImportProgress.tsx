import { useTranslation } from 'react-i18next';

import {
  Column,
  MascotPortrait,
  ProgressBar,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/common/useFormat';

export function ImportProgress({
  sentCount,
  totalCount,
}: {
  sentCount: number;
  totalCount: number;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const title = t('transfer.progress.title');
  return (
    <Screen header={<StackHeader title={t('transfer.import.title')} />}>
      <ScrollBody>
        <Column flexGrow={1} justifyContent="center" gap="3" padding="8">
          <MascotPortrait />
          <Text variant="subtitle" role="heading" textAlign="center">
            {title}
          </Text>
          <ProgressBar fraction={sentCount / totalCount} label={title} trackColor="border" />
          <Text variant="strong" textAlign="center">
            {formatNumber(sentCount)} / {formatNumber(totalCount)}
          </Text>
          <Text variant="detail" color="muted" textAlign="center">
            {t('transfer.progress.message')}
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
