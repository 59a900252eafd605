import Svg, { Path, Rect } from 'react-native-svg';

import { Mascot } from '@/components/illustrations/Mascot';
import { palette } from '@/components/illustrations/palette';
import { Column, Text } from '@/components/ui';

/** A diaper pack with Rakko and its size. Decorative: the text beside it names both. */
export function PackIllustration({ size }: { size: string }) {
  return (
    <Column width={80} height={84} aria-hidden>
      <Svg width={80} height={84} viewBox="0 0 80 84">
        <Path d="M24 16c0-16 26-16 26 0" fill="none" stroke={palette.sage} strokeWidth={5} />
        <Rect x={2} y={13} width={70} height={69} rx={14} fill={palette.sage} />
      </Svg>
      <Column position="absolute" top={19} left={8}>
        <Mascot size={58} />
      </Column>
      <Column
        position="absolute"
        right={0}
        bottom={0}
        minWidth={30}
        height={30}
        paddingHorizontal="1"
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor="surface"
      >
        <Text variant="detailStrong" color="primary" maxFontSizeMultiplier={1.2}>
          {size}
        </Text>
      </Column>
    </Column>
  );
}
