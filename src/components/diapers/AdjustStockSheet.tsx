import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText, FormTextField, Sheet, Text } from '@/components/ui';
import { adjustmentFormSchema } from '@/domain/diapers/schemas';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';
import { useStockAdjustment } from '@/hooks/diapers/useDiaperStock';

interface AdjustStockSheetProps {
  uid: string;
  currentCount?: number;
  onClose(): void;
}

export function AdjustStockSheet({ uid, currentCount, onClose }: AdjustStockSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const adjustStock = useStockAdjustment(uid);
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: { remainingCount: String(currentCount ?? '') },
  });
  const save = useAction(
    async (remainingCount: number) => {
      await adjustStock(remainingCount);
      showSuccess(t('diapers.adjusted'));
      onClose();
    },
    { offlineText: t('diapers.adjustOffline') },
  );
  const submit = form.handleSubmit(({ remainingCount }) => save.run(remainingCount));

  return (
    <Sheet title={t('diapers.adjustTitle')} onClose={onClose}>
      <Text variant="detail" color="muted">
        {t('diapers.adjustHint')}
      </Text>
      <FormProvider {...form}>
        <FormTextField
          name="remainingCount"
          label={t('diapers.adjustLabel')}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
      </FormProvider>
      <ErrorText message={save.failureText} />
      <Button label={t('common.save')} isBusy={save.isBusy} onPress={submit} />
    </Sheet>
  );
}
