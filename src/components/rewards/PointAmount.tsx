import { Starfish } from '@/components/illustrations/Starfish';
import { Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/common/useFormat';

export function PointAmount({ points, isLarge = false }: { points: number; isLarge?: boolean }) {
  const { formatNumber } = useFormat();
  return (
    <Row gap="1.5">
      <Starfish size={isLarge ? 26 : 16} />
      <Text variant={isLarge ? 'figure' : 'strong'} color="points">
        {formatNumber(points)}
      </Text>
    </Row>
  );
}
