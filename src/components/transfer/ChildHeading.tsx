import { ChildAvatar } from '@/components/children/ChildAvatar';
import { Column, Row, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildText } from '@/hooks/children/useChildText';

/** Whose log an import or an export concerns. */
export function ChildHeading({ child, detail }: { child: Child; detail: string }) {
  const { getChildName } = useChildText();
  return (
    <Row gap="3">
      <ChildAvatar child={child} />
      <Column flex={1}>
        <Text variant="heading">{getChildName(child)}</Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
