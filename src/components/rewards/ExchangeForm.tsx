import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DiscardGuard,
  ErrorText,
  FormBody,
  FormTextField,
  SectionHeading,
  Text,
} from '@/components/ui';
import { formatPostalCode } from '@/domain/input/contact';
import { getMissingPoints } from '@/domain/rewards/prizes';
import {
  type Order,
  type Prize,
  type ShippingAddress,
  shippingAddressSchema,
} from '@/domain/rewards/schemas';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useFormat } from '@/hooks/common/useFormat';
import { useToast } from '@/hooks/common/useToast';
import { useOrders, usePlaceOrder } from '@/hooks/rewards/useOrders';

import { PointAmount } from './PointAmount';
import { PrizeRow } from './PrizeRow';

function getInitialAddress(lastOrder: Order | undefined): ShippingAddress {
  if (!lastOrder) return { shipName: '', postalCode: '', address: '', phone: '' };
  const { shipName, postalCode, address, phone } = lastOrder;
  return { shipName, postalCode: formatPostalCode(postalCode), address, phone };
}

function ExchangeSummary({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  const pointBalance = usePointBalance();

  function getBalanceText(balance: number): string {
    const missingPoints = getMissingPoints(prize, balance);
    return missingPoints > 0
      ? t('rewards.pointsNeeded', { count: missingPoints })
      : t('rewards.balanceAfter', { count: balance - prize.cost });
  }

  return (
    <Card padding="3">
      <PrizeRow
        prizeId={prize.id}
        imageUrl={prize.imageUrl}
        title={selectText(prize.title, prize.titleJa)}
      >
        <PointAmount points={prize.cost} />
        <Text variant="detail" color="muted">
          {pointBalance !== null && getBalanceText(pointBalance)}
        </Text>
      </PrizeRow>
    </Card>
  );
}

export function ExchangeForm({ uid, prize }: { uid: string; prize: Prize }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useForm<ShippingAddress>({
    resolver: zodResolver(shippingAddressSchema),
    // The last order can arrive after the user has started typing.
    values: getInitialAddress(useOrders(uid).data?.[0]),
    resetOptions: { keepDirtyValues: true },
  });
  const placeOrder = usePlaceOrder(uid, prize, (orderId) => {
    showSuccess(t('rewards.orderPlaced'));
    router.dismissTo('/rewards');
    router.push(`/orders/${orderId}`);
  });

  return (
    <FormProvider {...form}>
      <FormBody>
        <ExchangeSummary prize={prize} />
        <SectionHeading>{t('rewards.shippingAddress')}</SectionHeading>
        <FormTextField<ShippingAddress>
          name="shipName"
          nextName="postalCode"
          label={t('rewards.shipName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField<ShippingAddress>
          name="postalCode"
          nextName="address"
          label={t('rewards.postalCode')}
          placeholder="123-4567"
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormTextField<ShippingAddress>
          name="address"
          label={t('rewards.address')}
          hint={t('rewards.addressHint')}
          autoComplete="street-address"
          multiline
        />
        <FormTextField<ShippingAddress>
          name="phone"
          label={t('rewards.phone')}
          placeholder="090-1234-5678"
          inputMode="tel"
          autoComplete="tel"
        />
        <ErrorText message={placeOrder.failureText} />
        <Button
          label={t('rewards.confirmExchange')}
          isBusy={placeOrder.isBusy}
          onPress={form.handleSubmit(placeOrder.run)}
        />
      </FormBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormProvider>
  );
}
