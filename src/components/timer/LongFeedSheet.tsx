import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorText, FormTextField, Row, Sheet, Text } from '@/components/ui';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { correctFeed, getFeedDurationMs } from '@/domain/timer/feedingTimer';
import { type Feed, type FeedCorrectionInput, feedCorrectionSchema } from '@/domain/timer/schemas';
import { useDurationText } from '@/hooks/common/useDurationText';

const FIELD_NAMES = ['leftMinutes', 'rightMinutes'] as const;

function formatMinutes(seconds: number): string {
  return String(Math.round((seconds * SECOND_MS) / MINUTE_MS));
}

interface LongFeedSheetProps {
  feed: Feed;
  isBusy: boolean;
  errorMessage: string | null;
  onSave(feed: Feed): void;
  onClose(): void;
}

export function LongFeedSheet({ feed, isBusy, errorMessage, onSave, onClose }: LongFeedSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useDurationText();
  const form = useForm({
    resolver: zodResolver(feedCorrectionSchema),
    defaultValues: {
      leftMinutes: formatMinutes(feed.leftSec),
      rightMinutes: formatMinutes(feed.rightSec),
    },
  });
  const { isDirty } = form.formState;
  const submit = form.handleSubmit((correction) =>
    onSave(isDirty ? correctFeed(feed, correction) : feed),
  );

  return (
    <Sheet title={t('timer.longFeed.title')} onClose={onClose}>
      <Text color="muted">
        {t('timer.longFeed.message', { duration: formatDuration(getFeedDurationMs(feed)) })}
      </Text>
      <FormProvider {...form}>
        <Row gap="3" alignItems="flex-start">
          {FIELD_NAMES.map((name) => (
            <Column key={name} flex={1} flexBasis={0}>
              <FormTextField<FeedCorrectionInput>
                name={name}
                label={t(`timer.longFeed.${name}`)}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Column>
          ))}
        </Row>
      </FormProvider>
      <ErrorText message={errorMessage} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}
