import { memo, type ReactNode } from 'react';

import { IconBadge, type IconName, Row, Text } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { Tone } from '@/theme/colors';

/** The frame that the Log's buttons and their preview share. */
export function QuickButtonBar({ children }: { children: ReactNode }) {
  return (
    <Row
      paddingHorizontal="1.5"
      paddingTop="2.5"
      paddingBottom="1"
      borderTopWidth={1}
      borderColor="border"
    >
      {children}
    </Row>
  );
}

export const QUICK_BUTTON_STYLE = { flex: 1, alignItems: 'center', gap: '1' } as const;

export const QuickButtonFace = memo(function QuickButtonFace({
  label,
  ...badge
}: {
  label: string;
  name: IconName;
  tone: Tone;
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <IconBadge {...badge} size={42} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
        letterSpacing={isNarrow ? -0.3 : 0}
      >
        {label}
      </Text>
    </>
  );
});
