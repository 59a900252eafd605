import type { ReactNode } from 'react';

import { Row, Text, TOUCH_TARGET } from '@/components/ui';
import { useAudience } from '@/hooks/content/useAudience';
import { useContentText } from '@/hooks/content/useContentText';

/** Names the age that the cards below are for, with `children` as its action. */
export function AudienceHeading({ children }: { children: ReactNode }) {
  const { getAudienceHeading } = useContentText();
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="2" minHeight={TOUCH_TARGET}>
      <Text variant="heading" role="heading">
        {getAudienceHeading(useAudience())}
      </Text>
      {children}
    </Row>
  );
}
