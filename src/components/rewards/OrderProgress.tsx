import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import type { Order } from '@/domain/rewards/schemas';

const STEPS = [
  { state: 'placed', icon: 'package-variant-closed' },
  { state: 'shipped', icon: 'truck-outline' },
  { state: 'delivered', icon: 'home-heart' },
] as const;

export function OrderProgress({ state }: { state: Exclude<Order['state'], 'cancelled'> }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.findIndex((step) => step.state === state);

  return (
    <Card gap="3">
      <Row aria-hidden alignItems="flex-start">
        <Column
          position="absolute"
          top={21}
          left="17%"
          right="17%"
          height={3}
          backgroundColor="surface-tint"
        >
          <Column width={`${currentIndex * 50}%`} height={3} backgroundColor="primary" />
        </Column>
        {STEPS.map((step, index) => {
          const isReached = index <= currentIndex;
          return (
            <Column key={step.state} flex={1} alignItems="center" gap="1.5">
              <Column
                padding={11}
                borderRadius="pill"
                backgroundColor={isReached ? 'primary' : 'surface-tint'}
              >
                <Icon name={step.icon} color={isReached ? 'on-primary' : 'muted'} />
              </Column>
              <Text
                variant={index === currentIndex ? 'detailStrong' : 'detail'}
                color={isReached ? 'text' : 'muted'}
              >
                {t(`orders.states.${step.state}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text color="muted" textAlign="center">
        {t(`orders.messages.${state}`)}
      </Text>
    </Card>
  );
}
