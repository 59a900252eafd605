import type { ReactNode } from 'react';

import { Column, Icon, type IconName, Row, Text, TOUCH_TARGET } from '@/components/ui';
import type { Tone } from '@/theme/colors';

interface RunningBarProps {
  tone: Tone;
  icon: IconName;
  /** Null when the member has one child. */
  childName: string | null;
  status: string;
  /** Shown at the trailing edge. */
  children: ReactNode;
}

export function RunningBar({ tone, icon, childName, status, children }: RunningBarProps) {
  return (
    <Row
      marginBottom="2"
      gap="2.5"
      minHeight={TOUCH_TARGET}
      paddingLeft="3.5"
      paddingRight="2"
      borderRadius="control"
      backgroundColor={`${tone}-tint`}
    >
      <Icon name={icon} color={tone} size={20} />
      <Column flex={1} paddingVertical="1">
        {childName && (
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {childName}
          </Text>
        )}
        <Text variant="detailStrong" color={tone} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {status}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
