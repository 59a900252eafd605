import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components/ui';

import { PrizeImage } from './PrizeImage';

interface PrizeRowProps {
  prizeId: string;
  imageUrl: string;
  title: string;
  /** The lines below the title. */
  children: ReactNode;
}

export function PrizeRow({ title, children, ...image }: PrizeRowProps) {
  return (
    <Row gap="3">
      <PrizeImage {...image} width={92} height={76} borderRadius="control" />
      <Column flex={1} gap="0.5">
        <Text variant="strong">{title}</Text>
        {children}
      </Column>
    </Row>
  );
}
