import type { ColorName } from '@/theme/colors';

import { Column, Row } from './layout';
import { Text } from './Text';

/** The key to a chart's colors. */
export function Legend({ items }: { items: { color: ColorName; label: string }[] }) {
  return (
    <Row aria-hidden flexWrap="wrap" columnGap="4" justifyContent="center">
      {items.map(({ color, label }) => (
        <Row key={color} gap="1.5">
          <Column width={10} height={10} borderRadius="pill" backgroundColor={color} />
          <Text variant="label" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
